import dayjs from 'dayjs';
import {buildPatternPlay, PATTERNS} from 'domain/patterns';
import type {Play} from 'domain/play/types';

/** By pattern id: what a user would have changed after copying it. */
const SAMPLES: Record<string, {situation: string; ageMinutes: number}> = {
  'serve-plus-one-wide': {situation: '30–30, first serve', ageMinutes: 2},
  'i-formation': {situation: 'Break point down', ageMinutes: 70},
  'padel-lob-take-net': {situation: 'Golden point', ageMinutes: 26 * 60},
  'spanish-cross': {situation: 'Tuesday squad', ageMinutes: 3 * 24 * 60},
  'third-shot-drop': {situation: '9–9–2', ageMinutes: 6 * 24 * 60},
  'drop-shot-and-lob': {situation: '40–0', ageMinutes: 12 * 24 * 60},
};

export function createSamplePlays(): Play[] {
  return PATTERNS.filter(({id}) => id in SAMPLES).map(pattern => {
    const {situation, ageMinutes} = SAMPLES[pattern.id];
    const savedAt = dayjs().subtract(ageMinutes, 'minute').toISOString();
    return {
      ...buildPatternPlay(pattern),
      situation,
      createdAt: savedAt,
      updatedAt: savedAt,
    };
  });
}
