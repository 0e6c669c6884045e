import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {useAnnouncement} from 'components/useAnnouncement';
import type {Play} from 'domain/play/types';
import type {Moment} from 'domain/playback/timeline';
import {translate} from 'i18n';
import type {BoardCommand} from '../gestures/commands';
import type {TextEntry} from '../TextEntry/textEntry';
import {useStyles} from './styles';

/** What every inspector is given. */
export interface InspectorContext {
  play: Play;
  pausedMoment: Moment | null;
  /** True where chips show icons instead of words. */
  isNarrow: boolean;
  edit: (play: Play) => void;
  runCommand: (command: BoardCommand) => void;
  openEntry: (entry: TextEntry) => void;
}

interface InspectorFrameProps {
  context: InspectorContext;
  /** Names the selected item for a screen reader. */
  label: string;
  topRow: ReactNode;
  onDelete: () => void;
  /** The controls before Delete and Done. */
  children?: ReactNode;
}

export function InspectorFrame({
  context,
  label,
  topRow,
  onDelete,
  children,
}: InspectorFrameProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(label);
  return (
    <View
      testID="inspector"
      role="group"
      aria-label={label}
      style={styles.inspector}>
      <View style={styles.topRow}>{topRow}</View>
      <View style={styles.bottomRow}>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.controls}>
          {children}
        </ScrollView>
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={translate('common.delete')}
          onPress={onDelete}
        />
        <IconButton
          icon="check"
          label={translate('common.done')}
          onPress={() => context.runCommand({type: 'select', id: null})}
        />
      </View>
    </View>
  );
}
