import {useCallback} from 'react';
import type {FrameRecord} from 'domain/bag/schema';
import {selectFrameRecords} from 'data/bag';
import {useAppSelector} from 'data/hooks';
import {useAppNavigation} from 'scenes/navigation/routes';
import {useWindowSizeClass} from 'theme';
import {useFrameActions, type FrameActions} from './useFrameActions';
import {useToday} from './useToday';

const COLUMN_COUNTS = {compact: 1, medium: 2, expanded: 3};

interface BagViewModel {
  records: FrameRecord[];
  today: string;
  columnCount: number;
  frameActions: FrameActions;
  addFrame: () => void;
  openFrame: (frameId: string) => void;
}

export function useBagViewModel(): BagViewModel {
  const navigation = useAppNavigation();
  return {
    records: useAppSelector(selectFrameRecords),
    today: useToday(),
    columnCount: COLUMN_COUNTS[useWindowSizeClass()],
    frameActions: useFrameActions(),
    addFrame: () => navigation.navigate('FrameForm'),
    openFrame: useCallback(
      frameId => navigation.navigate('Frame', {frameId}),
      [navigation],
    ),
  };
}
