import {getLifespanDays} from 'domain/bag/ledger';
import type {FrameRecord, Stringing} from 'domain/bag/schema';
import {isSameName} from 'domain/bag/stringNames';
import {translate} from 'i18n';

/** "53 lb", or "52 / 54 lb" when mains and crosses differ. */
export function formatTensions(stringing: Stringing): string {
  const {mainsTension, crossesTension, unit} = stringing;
  return mainsTension === crossesTension
    ? `${mainsTension} ${unit}`
    : `${mainsTension} / ${crossesTension} ${unit}`;
}

export function formatStrings({mains, crosses}: Stringing): string {
  return isSameName(mains, crosses) ? mains : `${mains} / ${crosses}`;
}

export function formatSetup(stringing: Stringing | undefined): string {
  if (stringing === undefined) {
    return translate('bag.strings.none');
  }
  return isSameName(stringing.mains, stringing.crosses)
    ? translate('bag.strings.fullBed', {name: stringing.mains})
    : formatStrings(stringing);
}

/** `latest` is the frame's latest stringing. */
export function formatStatus(latest: Stringing, today: string): string {
  if (latest.endedOn === null) {
    return translate('bag.status.day', {count: getLifespanDays(latest, today)});
  }
  return translate(
    latest.endReason === 'broken' ? 'bag.status.broken' : 'bag.status.unstrung',
  );
}

/** The accessible name of a frame's card. */
export function describeFrame(record: FrameRecord, today: string): string {
  const latest = record.stringings.at(-1);
  const details = latest
    ? [formatTensions(latest), formatStatus(latest, today)]
    : [];
  return [record.frame.name, formatSetup(latest), ...details].join(', ');
}

/** "53 lb · 21 days · dead", or "53 lb · day 6" for an open stringing. */
export function formatLedgerEntry(stringing: Stringing, today: string): string {
  const {endedOn, endReason, endFeel} = stringing;
  const count = getLifespanDays(stringing, today);
  return [
    formatTensions(stringing),
    translate(endedOn === null ? 'bag.ledger.openDay' : 'bag.dayCount', {
      count,
    }),
    endReason === 'broken' && translate('bag.ledger.broken'),
    endFeel && translate(`bag.feel.${endFeel}.label`).toLowerCase(),
  ]
    .filter(Boolean)
    .join(' · ');
}
