import {summarizeSamples, type TensionHistory} from 'domain/bag/tensionHistory';
import {translate} from 'i18n';
import {formatStrings} from 'scenes/bag/labels';

/** "Dialed at 51–52 lb · lasts about 24 days" */
export function formatSummary({samples, current}: TensionHistory): string {
  const {isDialed, minTension, maxTension, medianLifespanDays} =
    summarizeSamples(samples);
  const range =
    minTension === maxTension ? minTension : `${minTension}–${maxTension}`;
  return translate(isDialed ? 'bag.history.dialed' : 'bag.history.strung', {
    tension: `${range} ${current.unit}`,
    lifespan: translate('bag.dayCount', {count: medianLifespanDays}),
  });
}

export function formatSource(history: TensionHistory): string {
  const {samples, current, frameCount} = history;
  return translate(
    frameCount > 1 ? 'bag.history.sourceWithFrames' : 'bag.history.source',
    {count: samples.length, strings: formatStrings(current), frameCount},
  );
}
