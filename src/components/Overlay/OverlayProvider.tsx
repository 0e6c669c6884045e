import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useShowToast} from 'components/Toast';
import {OverlayLayer} from './OverlayLayer';

/** Mounts the element that `render` returns above the app, until it calls `close`. */
export type OpenOverlay = (render: (close: () => void) => ReactNode) => void;

interface Overlay {
  id: number;
  element: ReactNode;
  isClosing: boolean;
  close: () => void;
  remove: () => void;
}

const OpenOverlayContext = createContext<OpenOverlay | null>(null);

export function useOpenOverlay(): OpenOverlay {
  const openOverlay = useContext(OpenOverlayContext);
  if (openOverlay === null) {
    throw new Error('useOpenOverlay requires an OverlayProvider.');
  }
  return openOverlay;
}

/**
 * Keeps the stack of sheets and dialogs. They are ordinary views, because iOS cannot present a
 * native modal, such as an import prompt, while a sibling modal is open.
 */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextId = useRef(0);
  const showToast = useShowToast();

  const openOverlay = useCallback<OpenOverlay>(
    render => {
      const id = nextId.current++;
      const close = (): void => {
        Keyboard.dismiss();
        setOverlays(stack =>
          stack.map(overlay =>
            overlay.id === id ? {...overlay, isClosing: true} : overlay,
          ),
        );
      };
      const remove = (): void =>
        setOverlays(stack => stack.filter(overlay => overlay.id !== id));
      const element = render(close);
      // An earlier toast would cover the overlay's controls.
      showToast(null);
      Keyboard.dismiss();
      setOverlays(stack => [
        ...stack,
        {id, element, isClosing: false, close, remove},
      ]);
    },
    [showToast],
  );

  const topOverlay = overlays.filter(overlay => !overlay.isClosing).at(-1);
  return (
    <OpenOverlayContext value={openOverlay}>
      <View
        collapsable={false}
        aria-hidden={topOverlay !== undefined}
        style={styles.content}>
        {children}
      </View>
      {overlays.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          isTop={overlay === topOverlay}
          isClosing={overlay.isClosing}
          onClose={overlay.close}
          onClosed={overlay.remove}>
          {overlay.element}
        </OverlayLayer>
      ))}
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
