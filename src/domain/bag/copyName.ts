import {countCodePoints, truncateText} from '../text';
import {MAX_TEXT_LENGTHS} from './limits';

/** A longer number is a head size or a year, as in "Blade 98". */
const NUMBERED_NAME_PATTERN = /^(.+) (\d)$/;

/** Numbers a copy as players number their frames: "Blade 1" and "Blade" both give "Blade 2". */
export function getCopyName(name: string, existingNames: string[]): string {
  const [, baseName = name, digits = '1'] =
    NUMBERED_NAME_PATTERN.exec(name) ?? [];
  for (let number = Number(digits) + 1; ; number++) {
    const suffix = ` ${number}`;
    const maxBaseLength = MAX_TEXT_LENGTHS.name - countCodePoints(suffix);
    const copyName = truncateText(baseName, maxBaseLength) + suffix;
    if (!existingNames.includes(copyName)) {
      return copyName;
    }
  }
}
