import {useCallback, useRef, useState} from 'react';
import {useSharedValue, type SharedValue} from 'react-native-reanimated';
import type {Point} from 'domain/geometry';
import {isDeepEqual} from 'domain/isDeepEqual';
import type {DisplayList} from 'drawing/displayList';
import {projectPoint, type Rect} from 'drawing/viewport';
import type {EditDrag} from '../gestures/dragging';
import {describeDraft} from './describeDraft';
import type {Pose} from './draftSprite';
import {drawFinishedShots} from './drawFinishedShots';
import type {Segment} from './strokes';

/** The part of a draft that changes with every event. Plain data, read on the UI thread. */
export interface DraftGeometry {
  segments: Segment[];
  /** By sprite key. */
  poses: Record<string, Pose | null>;
  /** The point that the drag has snapped to. */
  snapPoint: Point | null;
}

/** The part of a draft that React renders. It changes a few times per drag. */
export interface DraftContent {
  sprites: {key: string; shapes: DisplayList; bounds: Rect}[];
  finishedShots: DisplayList;
  hiddenIds: string[];
  isBallHidden: boolean;
}

export interface DraftView {
  geometry: SharedValue<DraftGeometry>;
  content: DraftContent | null;
  /** Shows the result of a drag in progress; null removes it. */
  showDraft: (edit: EditDrag | null) => void;
}

const NO_GEOMETRY: DraftGeometry = {segments: [], poses: {}, snapPoint: null};

export function useDraft(): DraftView {
  const geometry = useSharedValue(NO_GEOMETRY);
  const [content, setContent] = useState<DraftContent | null>(null);
  const contentKey = useRef<unknown>(null);

  const showDraft = useCallback(
    (edit: EditDrag | null) => {
      if (edit === null || edit.result.play === edit.snapshot.play) {
        // The geometry stays, so that the draft leaves in the same commit as the edit appears.
        contentKey.current = null;
        setContent(null);
        return;
      }
      const {segments, sprites, hiddenIds, isBallHidden} = describeDraft(edit);
      const {snap} = edit.result;
      geometry.set({
        segments,
        poses: Object.fromEntries(sprites.map(({key, pose}) => [key, pose])),
        snapPoint: snap
          ? projectPoint(edit.snapshot.viewport, snap.point)
          : null,
      });

      const key = {
        spriteKeys: sprites.map(sprite => sprite.key),
        finishedShotCount: edit.drag.rally?.finishedShotCount,
        hiddenIds,
        isBallHidden,
      };
      if (!isDeepEqual(key, contentKey.current)) {
        contentKey.current = key;
        setContent(previous => ({
          sprites: sprites.map(sprite => ({...sprite, shapes: sprite.draw()})),
          finishedShots: drawFinishedShots(edit),
          // The stage redraws its layers when this array's identity changes.
          hiddenIds:
            previous && isDeepEqual(previous.hiddenIds, hiddenIds)
              ? previous.hiddenIds
              : hiddenIds,
          isBallHidden,
        }));
      }
    },
    [geometry],
  );

  return {geometry, content, showDraft};
}
