import type {PlayerController} from './PlayerController';

type Command = (controller: PlayerController) => void;

const COMMANDS_BY_KEY: Record<string, Command | undefined> = {
  ' ': controller => controller.togglePlaying(),
  ArrowRight: controller => controller.goToNextShot(),
  ArrowLeft: controller => controller.goToPreviousShot(),
  Home: controller => controller.seek(0),
  End: controller => controller.seek(Infinity),
  Escape: controller => controller.stop(),
};

export function listenToKeyboard(controller: PlayerController): void {
  document.addEventListener('keydown', event => {
    const command = COMMANDS_BY_KEY[event.key];
    const isBrowserShortcut = event.altKey || event.ctrlKey || event.metaKey;
    const isButtonPress =
      event.key === ' ' && event.target instanceof HTMLButtonElement;
    if (command && !isBrowserShortcut && !isButtonPress) {
      event.preventDefault();
      command(controller);
    }
  });
}
