export {OverlayProvider, useOpenOverlay} from './OverlayProvider';
