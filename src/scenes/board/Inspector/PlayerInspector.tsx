import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {deletePiece, setPlayerTeam} from 'domain/play/edits';
import type {Player} from 'domain/play/types';
import {translate} from 'i18n';
import {TextButton} from './controls';
import {InspectorFrame, type InspectorContext} from './InspectorFrame';
import {useStyles} from './styles';

const TEAMS = ['A', 'B'] as const;

export function PlayerInspector({
  context,
  player,
}: {
  context: InspectorContext;
  player: Player;
}): ReactElement {
  const styles = useStyles();
  const {play, edit, openEntry} = context;
  const {id, label} = player;
  return (
    <InspectorFrame
      context={context}
      label={translate('board.items.player', {label})}
      topRow={
        <TextButton
          label={translate('board.inspector.editLabel', {text: label})}
          text={label}
          onPress={() =>
            openEntry({kind: 'label', id, text: label, pin: player})
          }
        />
      }
      onDelete={() => edit(deletePiece(play, id))}>
      <View
        role="radiogroup"
        aria-label={translate('board.inspector.team')}
        style={styles.controls}>
        {TEAMS.map(team => (
          <Chip
            key={team}
            label={translate('board.inspector.teamName', {team})}
            isSelected={team === player.team}
            onPress={() => edit(setPlayerTeam(play, id, team))}
          />
        ))}
      </View>
    </InspectorFrame>
  );
}
