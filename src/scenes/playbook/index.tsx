import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {useAppSelector} from 'data/hooks';
import {selectHasPlays} from 'data/plays';
import {translate} from 'i18n';
import {useAppNavigation} from 'scenes/navigation/routes';
import {useShowBoard} from 'scenes/navigation/useShowBoard';
import {useOpenNewPlaySheet} from 'scenes/newPlay';
import {useWindowSizeClass} from 'theme';
import {EmptyPlaybook} from './EmptyPlaybook';
import {PlayBrowser} from './PlayBrowser';
import {styles} from './styles';

const COLUMN_COUNTS = {compact: 1, medium: 2, expanded: 3};

export function PlaybookScene(): ReactElement {
  const hasPlays = useAppSelector(selectHasPlays);
  const columnCount = COLUMN_COUNTS[useWindowSizeClass()];
  const navigation = useAppNavigation();
  const showBoard = useShowBoard();
  const openNewPlaySheet = useOpenNewPlaySheet();
  const showPatterns = (): void => navigation.navigate('Patterns');
  return (
    <Screen>
      <ScreenHeader title={translate('playbook.title')}>
        {hasPlays && (
          <Button
            variant="onDark"
            size="small"
            icon="view-grid-outline"
            label={translate('playbook.patterns')}
            onPress={showPatterns}
          />
        )}
      </ScreenHeader>
      {hasPlays ? (
        <PlayBrowser columnCount={columnCount} onSelectPlay={showBoard}>
          <Button
            icon="plus"
            label={translate('playbook.newPlay')}
            onPress={openNewPlaySheet}
            style={styles.floatingButton}
          />
        </PlayBrowser>
      ) : (
        <EmptyPlaybook
          onNewPlay={openNewPlaySheet}
          onShowPatterns={showPatterns}
        />
      )}
    </Screen>
  );
}
