import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Notice} from 'components/Notice';
import {useAppDispatch} from 'data/hooks';
import {getRowIds} from 'data/storage/rowFormat';
import {frameTable, playTable} from 'data/storage/rowTables';
import {flushStorage, getRowStorage} from 'data/storage/thunks';
import {useStorageStatus} from 'data/storage/useStorageStatus';
import {translate} from 'i18n';
import {spacing} from 'theme';

/** Points to Restore only for plays and frames, since a backup holds nothing else. */
function formatCorruptRows(keys: string[]): string {
  const count =
    getRowIds(playTable, keys).length + getRowIds(frameTable, keys).length;
  return count > 0
    ? translate('storage.unreadableRows', {count})
    : translate('storage.unreadableOtherRows');
}

export function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const {hasWriteFailed, corruptKeys} = useStorageStatus();
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.container}>
      {hasWriteFailed && (
        <Notice
          tone="danger"
          message={translate('storage.writeFailed')}
          action={{
            label: translate('common.retry'),
            onPress: () => void dispatch(flushStorage()),
          }}
          style={styles.notice}
        />
      )}
      {corruptKeys.length > 0 && (
        <Notice
          tone="danger"
          message={formatCorruptRows(corruptKeys)}
          action={{
            label: translate('storage.dismiss'),
            onPress: () => dispatch(getRowStorage()).dismissCorruptRows(),
          }}
          style={styles.notice}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text the notices scroll, so that the screen below them stays usable.
  container: {flexGrow: 0, flexShrink: 0, maxHeight: '40%'},
  notice: {marginTop: spacing.sm, marginHorizontal: spacing.sm},
});
