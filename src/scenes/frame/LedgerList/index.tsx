import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import {getLifespanDays, type Ledger} from 'domain/bag/ledger';
import type {Stringing} from 'domain/bag/schema';
import {MIN_SAMPLE_COUNT, type TensionHistory} from 'domain/bag/tensionHistory';
import {Notice} from 'components/Notice';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {LedgerRow} from './LedgerRow';
import {useStyles} from './styles';

/** Keeps the bar of a frame's first few days from filling its row. */
const MIN_FULL_BAR_DAYS = 30;

/** A new entry must appear at the top, not be scrolled out of view to keep the older ones in place. */
const NO_SCROLL_ANCHORING = {disabled: true};

interface LedgerListProps {
  ledger: Ledger;
  history: TensionHistory | null;
  today: string;
  /** Scrolls with the list, above its title. */
  header?: ReactElement;
  contentStyle: ViewStyle;
  onOpenEntry: (stringing: Stringing) => void;
}

export function LedgerList({
  ledger,
  history,
  today,
  header,
  contentStyle,
  onOpenEntry,
}: LedgerListProps): ReactElement {
  const styles = useStyles();
  const newestFirst = useMemo(() => [...ledger].reverse(), [ledger]);
  const fullBarDays = useMemo(
    () =>
      ledger.reduce(
        (longest, entry) => Math.max(longest, getLifespanDays(entry, today)),
        MIN_FULL_BAR_DAYS,
      ),
    [ledger, today],
  );
  const missingSampleCount = history
    ? MIN_SAMPLE_COUNT - history.samples.length
    : 0;

  return (
    <FlashList
      testID="ledger"
      data={newestFirst}
      keyExtractor={stringing => stringing.id}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading">
              {translate('bag.ledger.title')}
            </Text>
            {ledger.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {translate('bag.ledger.hint')}
              </Text>
            )}
          </View>
        </>
      }
      ListEmptyComponent={
        <Notice
          icon="notebook-outline"
          message={translate('bag.ledger.empty')}
        />
      }
      ListFooterComponent={
        missingSampleCount > 0 ? (
          <Notice
            icon="chart-scatter-plot"
            message={translate('bag.history.pending', {
              count: missingSampleCount,
            })}
            style={styles.footer}
          />
        ) : null
      }
      renderItem={({item, index}) => (
        <LedgerRow
          stringing={item}
          today={today}
          fullBarDays={fullBarDays}
          isFirst={index === 0}
          isLast={index === ledger.length - 1}
          onPress={onOpenEntry}
        />
      )}
    />
  );
}
