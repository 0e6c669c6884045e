import type {Play} from 'domain/play/types';
import type {Viewport} from 'drawing/viewport';

export interface LayerProps {
  play: Play;
  viewport: Viewport;
  /** The selected piece or path. */
  selectedId: string | null;
  /** Pieces and paths that the caller draws itself while they are dragged. */
  hiddenIds: readonly string[];
}
