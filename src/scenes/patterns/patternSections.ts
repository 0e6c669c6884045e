import {SPORTS, type Sport} from 'domain/court';
import {PATTERNS, type Pattern} from 'domain/patterns';
import {PLAY_FORMATS, type PlayFormat} from 'domain/play/types';
import {translate} from 'i18n';

export type PatternCategory = Sport | 'drills';

/** What the user chose in the New play sheet. */
export interface CourtChoice {
  sport: Sport;
  format: PlayFormat;
}

export interface PatternSection {
  title: string;
  patterns: Pattern[];
}

function moveToFront<Value>(values: readonly Value[], first: Value): Value[] {
  return [first, ...values.filter(value => value !== first)];
}

/** Groups a sport's plays by format, and drills by sport. The section for `choice` comes first. */
export function getPatternSections(
  category: PatternCategory,
  choice: CourtChoice,
): PatternSection[] {
  const sections =
    category === 'drills'
      ? moveToFront(SPORTS, choice.sport).map(sport => ({
          title: translate(`common.sport.${sport}`),
          patterns: PATTERNS.filter(
            pattern => pattern.isDrill && pattern.sport === sport,
          ),
        }))
      : moveToFront(PLAY_FORMATS, choice.format).map(format => ({
          title: translate(`common.format.${format}`),
          patterns: PATTERNS.filter(
            pattern =>
              !pattern.isDrill &&
              pattern.sport === category &&
              pattern.format === format,
          ),
        }));
  return sections.filter(section => section.patterns.length > 0);
}
