import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Notice} from 'components/Notice';
import {useAppDispatch} from 'data/hooks';
import {flushStorage, getRowStorage} from 'data/storage/thunks';
import {useStorageStatus} from 'data/storage/useStorageStatus';
import {translate} from 'i18n';
import {spacing} from 'theme';

export function StorageNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const {hasWriteFailed, corruptKeys} = useStorageStatus();
  return (
    <>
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
          message={translate('storage.unreadableRows', {
            count: corruptKeys.length,
          })}
          action={{
            label: translate('storage.dismiss'),
            onPress: () => dispatch(getRowStorage()).dismissCorruptRows(),
          }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginTop: spacing.sm, marginHorizontal: spacing.sm},
});
