import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {ScreenHeader} from 'components/ScreenHeader';
import {useAppSelector} from 'data/hooks';
import {selectHasPlays} from 'data/plays';
import {translate} from 'i18n';
import {useAppNavigation} from 'scenes/navigation/routes';
import {TabBar} from 'scenes/navigation/TabBar';
import {useOpenNewPlaySheet} from 'scenes/newPlay';
import {createStylesHook, gradients} from 'theme';
import {PlayBrowser} from '../PlayBrowser';

interface PlaybookPanelProps {
  activePlayId: string;
  onSelectPlay: (playId: string) => void;
}

/** The playbook beside the court on a tablet. It fills its parent. */
export function PlaybookPanel({
  activePlayId,
  onSelectPlay,
}: PlaybookPanelProps): ReactElement {
  const styles = useStyles();
  const hasPlays = useAppSelector(selectHasPlays);
  const navigation = useAppNavigation();
  const openNewPlaySheet = useOpenNewPlaySheet();
  return (
    <View style={styles.panel}>
      <ScreenHeader title={translate('playbook.title')}>
        <IconButton
          icon="plus"
          color="onAccent"
          label={translate('playbook.newPlay')}
          onPress={openNewPlaySheet}
          style={styles.newPlayButton}
        />
      </ScreenHeader>
      {hasPlays ? (
        <PlayBrowser
          columnCount={1}
          activePlayId={activePlayId}
          onSelectPlay={onSelectPlay}
        />
      ) : (
        <EmptyState
          icon="book-open-page-variant-outline"
          title={translate('playbook.empty.title')}
          message={translate('playbook.empty.panelMessage')}
        />
      )}
      <TabBar
        activeName="Playbook"
        onSelect={screen => navigation.popTo('Tabs', {screen})}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    newPlayButton: {
      backgroundColor: colors.accent,
      backgroundImage: gradients.accent,
    },
  }),
);
