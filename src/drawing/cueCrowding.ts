import {findCue} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import type {CueLayout} from './cueLayout';
import type {Focus} from './focus';
import {isOverlapping} from './viewport';

/** Filling every gap of a crowded board with labels would hide the play. */
const MAX_CROWDED_LABEL_COUNT = 6;

function isCovered(layout: CueLayout, others: CueLayout[]): boolean {
  return others.some(
    other => other !== layout && isOverlapping(layout.box, other.box),
  );
}

/**
 * If labels overlap on a stopped board, keeps those of the selected cue and the cues nearest to
 * the active step, and reduces the rest to their dots. The result is in painting order.
 */
export function collapseCrowdedCues(
  play: Play,
  layouts: CueLayout[],
  {status, activeOrder, selectedId}: Focus,
): CueLayout[] {
  if (
    status !== 'stopped' ||
    !layouts.some(layout => isCovered(layout, layouts))
  ) {
    return layouts;
  }
  const getRank = ({cueId}: CueLayout) => {
    const order = findCue(play, cueId)?.timing?.order ?? activeOrder;
    return cueId === selectedId ? -1 : Math.abs(order - activeOrder);
  };
  const labeled: CueLayout[] = [];
  const collapsed: CueLayout[] = [];
  for (const layout of [...layouts].sort((a, b) => getRank(a) - getRank(b))) {
    const {dot, lines} = layout;
    if (
      lines.length === 0 ||
      labeled.length === MAX_CROWDED_LABEL_COUNT ||
      isCovered(layout, labeled)
    ) {
      collapsed.push({
        ...layout,
        lines: [],
        box: {...dot, width: 0, height: 0},
      });
    } else {
      labeled.push(layout);
    }
  }
  return [...collapsed, ...labeled];
}
