import {I18n} from 'i18n-js';
import {en} from './en';

type Message = string | {one: string; other: string};

/** The dotted path of every message in `Messages`. */
type MessagePath<Messages> = {
  [Name in keyof Messages & string]: Messages[Name] extends Message
    ? Name
    : `${Name}.${MessagePath<Messages[Name]>}`;
}[keyof Messages & string];

export type MessageKey = MessagePath<typeof en>;

const i18n = new I18n({en});

/** Returns the message at `key` with each `%{name}` filled in; `count` selects the plural form. */
export function translate(
  key: MessageKey,
  values?: Record<string, string | number>,
): string {
  return i18n.t(key, values);
}
