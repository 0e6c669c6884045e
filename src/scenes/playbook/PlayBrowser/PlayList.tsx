import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import type {PlaySummary} from 'data/plays';
import {spacing} from 'theme';
import {formatUpdatedTime} from '../formatUpdatedTime';
import {PlayCard} from '../PlayCard';

export interface PlayListOptions {
  columnCount: number;
  activePlayId?: string;
  onSelectPlay: (playId: string) => void;
}

interface PlayListProps extends PlayListOptions {
  summaries: PlaySummary[];
  filterKey: string;
  nowMs: number;
}

/** Two cards beyond each edge. A search renders every mounted card again. */
const DRAW_DISTANCE_DP = 250;

/** An edited play moves to the top, and must not be inserted out of sight above the first card. */
const KEEP_SCROLL_OFFSET = {disabled: true};

export const PlayList = memo(function PlayListView({
  summaries,
  filterKey,
  nowMs,
  columnCount,
  activePlayId,
  onSelectPlay,
}: PlayListProps) {
  const listRef = useRef<FlashListRef<PlaySummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      testID="play-list"
      data={summaries}
      numColumns={columnCount}
      drawDistance={DRAW_DISTANCE_DP}
      keyExtractor={summary => summary.id}
      renderItem={({item}) => (
        <PlayCard
          summary={item}
          updatedTime={formatUpdatedTime(item.updatedAtMs, nowMs)}
          isActive={item.id === activePlayId}
          onSelect={onSelectPlay}
        />
      )}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  // The bottom padding lets the last card scroll clear of the floating button.
  content: {paddingHorizontal: spacing.lg - 5, paddingBottom: 76},
});
