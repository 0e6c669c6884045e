import {nanoid} from 'nanoid';

const ID_LENGTH = 12;

/** Returns a random id that matches `[A-Za-z0-9_-]{1,40}`. */
export function createId(): string {
  return nanoid(ID_LENGTH);
}
