import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Notice} from 'components/Notice';
import {translate} from 'i18n';
import {spacing} from 'theme';
import {useDraftSelector} from './hooks';

export function WriteErrorNotice(): ReactElement | null {
  const hasWriteError = useDraftSelector(
    state => state.storageStatus.hasWriteError,
  );
  return hasWriteError ? (
    <Notice
      tone="danger"
      message={translate('webBoard.drafts.writeFailed')}
      style={styles.notice}
    />
  ) : null;
}

const styles = StyleSheet.create({notice: {margin: spacing.sm}});
