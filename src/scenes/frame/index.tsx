import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {FrameRecord} from 'domain/bag/schema';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {selectFrameRecord} from 'data/bag';
import {useAppSelector} from 'data/hooks';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/navigation/routes';
import {spacing, useWindowSizeClass} from 'theme';
import {FrameOverview} from './FrameOverview';
import {LedgerList} from './LedgerList';
import {styles} from './styles';
import {useFrameViewModel} from './useFrameViewModel';

function FrameDetail({record}: {record: FrameRecord}): ReactElement {
  const {history, today, goBack, editFrame, openMenu, openEntry} =
    useFrameViewModel(record);
  const isCompact = useWindowSizeClass() === 'compact';
  const contentStyle = {
    ...styles.content,
    paddingBottom: useSafeAreaInsets().bottom + spacing.lg,
  };
  const overview = (
    <FrameOverview record={record} history={history} today={today} />
  );
  const ledgerProps = {
    ledger: record.stringings,
    history,
    today,
    contentStyle,
    onOpenEntry: openEntry,
  };
  return (
    <Screen>
      <ScreenHeader
        title={record.frame.name}
        subtitle={record.frame.model ?? undefined}
        onBack={goBack}>
        <IconButton
          icon="pencil-outline"
          color="onDark"
          label={translate('bag.frame.edit')}
          onPress={editFrame}
        />
        <IconButton
          icon="dots-horizontal"
          color="onDark"
          label={translate('bag.frame.more')}
          onPress={openMenu}
        />
      </ScreenHeader>
      {isCompact ? (
        <LedgerList {...ledgerProps} header={overview} />
      ) : (
        <View style={styles.columns}>
          <View style={styles.column}>
            <ScrollView contentContainerStyle={contentStyle}>
              {overview}
            </ScrollView>
          </View>
          <View style={[styles.column, styles.trailingColumn]}>
            <LedgerList {...ledgerProps} />
          </View>
        </View>
      )}
    </Screen>
  );
}

export function FrameScene({route}: SceneProps<'Frame'>): ReactElement {
  const record = useAppSelector(state =>
    selectFrameRecord(state, route.params.frameId),
  );
  // A deleted frame has no record while its screen slides away.
  return record ? <FrameDetail record={record} /> : <Screen>{null}</Screen>;
}
