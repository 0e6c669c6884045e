import type {AppThunk} from 'data/store';
import type {RowStorage} from './RowStorage';

/** Writes every change so far at once; resolves with whether all of them are stored. */
export function flushStorage(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, {flushPersistor, rowStorage}) => {
    await flushPersistor();
    return rowStorage.writer.flush();
  };
}

export function getRowStorage(): AppThunk<RowStorage> {
  return (_dispatch, _getState, {rowStorage}) => rowStorage;
}
