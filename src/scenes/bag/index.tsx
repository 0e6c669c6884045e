import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {translate} from 'i18n';
import {FrameCard} from './FrameCard';
import {RacketFan} from './RacketFan';
import {styles} from './styles';
import {useBagViewModel} from './useBagViewModel';

export function BagScene(): ReactElement {
  const {records, today, columnCount, frameActions, addFrame, openFrame} =
    useBagViewModel();
  const isEmpty = records.length === 0;
  const addButtonProps = {
    icon: 'plus',
    label: translate('bag.addFrame'),
    onPress: addFrame,
  } as const;
  return (
    <Screen>
      <ScreenHeader title={translate('common.tabs.Bag')}>
        {!isEmpty && (
          <Button variant="onDark" size="small" {...addButtonProps} />
        )}
      </ScreenHeader>
      {isEmpty ? (
        <EmptyState
          illustration={<RacketFan />}
          title={translate('bag.empty.title')}
          message={translate('bag.empty.message')}>
          <Button {...addButtonProps} />
        </EmptyState>
      ) : (
        <FlashList
          testID="frame-list"
          data={records}
          numColumns={columnCount}
          keyExtractor={record => record.frame.id}
          contentContainerStyle={styles.list}
          renderItem={({item, index}) => (
            <FrameCard
              record={item}
              frameIndex={index}
              today={today}
              actions={frameActions}
              onOpen={openFrame}
            />
          )}
        />
      )}
    </Screen>
  );
}
