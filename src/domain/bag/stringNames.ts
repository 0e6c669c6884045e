import type {FrameRecord, Stringing} from './schema';

const MAX_SUGGESTION_COUNT = 8;

/** String and model names are free text, so they compare without case or spacing. */
function getNameKey(name: string): string {
  return name.toLowerCase().replace(/\s+/g, '');
}

export function isSameName(first: string, second: string): boolean {
  return first === second || getNameKey(first) === getNameKey(second);
}

/** Returns the stringings of every frame, most recently strung first. */
export function listStringings(records: FrameRecord[]): Stringing[] {
  return records
    .flatMap(record => record.stringings)
    .sort((first, second) => (first.strungOn < second.strungOn ? 1 : -1));
}

/** Returns each string name once, in the order and spelling of its first use in `stringings`. */
export function listStringNames(stringings: Stringing[]): string[] {
  const spellings = new Set(
    stringings.flatMap(({mains, crosses}) => [mains, crosses]),
  );
  const namesByKey = new Map<string, string>();
  for (const name of spellings) {
    const key = getNameKey(name);
    namesByKey.set(key, namesByKey.get(key) ?? name);
  }
  return [...namesByKey.values()];
}

/** Returns the names that contain `text`, or all the others once `text` is a complete name. */
export function suggestNames(names: string[], text: string): string[] {
  const textKey = getNameKey(text);
  const otherNames = names.filter(name => getNameKey(name) !== textKey);
  const isCompleteName = otherNames.length < names.length;
  return otherNames
    .filter(name => isCompleteName || getNameKey(name).includes(textKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
