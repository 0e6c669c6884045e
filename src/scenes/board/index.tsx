import {useState, type ComponentProps, type ReactElement} from 'react';
import {View} from 'react-native';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/navigation/routes';
import {useShowBoard} from 'scenes/navigation/useShowBoard';
import {PlaybookPanel} from 'scenes/playbook/PlaybookPanel';
import {useWindowSizeClass} from 'theme';
import {BoardPlaceholder} from './BoardPlaceholder';
import {PlayEditor} from './PlayEditor';
import {SidePanel} from './SidePanel';
import {useStyles} from './styles';
import {useBoardViewModel} from './useBoardViewModel';

type BoardContentProps = Omit<ComponentProps<typeof PlayEditor>, 'play'> & {
  playId: string;
};

function BoardContent({playId, ...props}: BoardContentProps): ReactElement {
  const {play, status, retry} = useBoardViewModel(playId);
  return play ? (
    <PlayEditor play={play} {...props} />
  ) : (
    <BoardPlaceholder status={status} onBack={props.onBack} onRetry={retry} />
  );
}

export function BoardScene({
  route,
  navigation,
}: SceneProps<'Board'>): ReactElement {
  const {playId} = route.params;
  const styles = useStyles();
  const showBoard = useShowBoard();
  const sizeClass = useWindowSizeClass();
  const [isPanelOpenBySize, setIsPanelOpenBySize] = useState({
    compact: false,
    medium: false,
    expanded: true,
  });
  const isPanelOpen = isPanelOpenBySize[sizeClass];

  return (
    <Screen>
      <View style={styles.row}>
        {isPanelOpen && (
          <SidePanel>
            <PlaybookPanel activePlayId={playId} onSelectPlay={showBoard} />
          </SidePanel>
        )}
        <View style={styles.fill}>
          <BoardContent
            key={playId}
            playId={playId}
            onBack={navigation.goBack}
            panelAction={{
              icon: isPanelOpen ? 'chevron-double-left' : 'dock-left',
              label: translate('board.plays'),
              onPress: () =>
                setIsPanelOpenBySize({
                  ...isPanelOpenBySize,
                  [sizeClass]: !isPanelOpen,
                }),
            }}
          />
        </View>
      </View>
    </Screen>
  );
}
