import {getDayRange, type DayRange} from 'domain/bag/dayRanges';
import {selectFrameRecord} from 'data/bag';
import {useAppSelector} from 'data/hooks';
import {useToday} from 'scenes/bag/useToday';

/**
 * Returns the days that a stringing may span, or a new one without `stringingId`. It reads the
 * store, because an import can change the ledger while a sheet is open.
 */
export function useDayRange(frameId: string, stringingId?: string): DayRange {
  const today = useToday();
  const record = useAppSelector(state => selectFrameRecord(state, frameId));
  const ledger = record?.stringings ?? [];
  const index = ledger.findIndex(({id}) => id === stringingId);
  return getDayRange(ledger, index === -1 ? ledger.length : index, today);
}
