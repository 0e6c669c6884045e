import {MAX_TITLE_LENGTH} from '../play/limits';
import {normalizeTextLine} from '../text';

/** A record of a file that failed validation. */
export class InvalidRecord {
  /** Its title, name or id, or null when it has none. */
  readonly label: string | null;
  /** The path of its first invalid field, such as `paths.0.kind`; empty when it is not an object. */
  readonly fieldPath: string;

  constructor(value: unknown, fieldPath: string) {
    const {title, name, id} = Object(value) as Record<string, unknown>;
    const label = [title, name, id].find(
      (text): text is string => typeof text === 'string' && text !== '',
    );
    this.label = label
      ? normalizeTextLine(label.slice(0, MAX_TITLE_LENGTH), MAX_TITLE_LENGTH)
      : null;
    this.fieldPath = fieldPath;
  }
}
