import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {PlayThumbnail} from 'components/PlayThumbnail';
import {Text} from 'components/Text';
import {useShowToast} from 'components/Toast';
import {Touchable} from 'components/Touchable';
import {playPurged, playsSaved} from 'data/plays/playsSlice';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {formatUpdatedTime} from 'scenes/playbook/formatUpdatedTime';
import {styles} from './styles';

const THUMBNAIL_WIDTH_DP = 44;

interface DraftCardProps {
  play: Play;
  onOpen: () => void;
}

export function DraftCard({play, onOpen}: DraftCardProps): ReactElement {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const {title} = play;
  const details = [
    translate(`common.sport.${play.sport}`),
    translate(`common.format.${play.format}`),
    formatUpdatedTime(Date.parse(play.updatedAt), Date.now()),
  ].join(' · ');

  const deleteWithUndo = () => {
    dispatch(playPurged(play.id));
    showToast({
      message: translate('playbook.deleted', {title}),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(playsSaved([play])),
      },
    });
  };

  return (
    <Card style={styles.draftCard}>
      <Touchable
        testID="play-card"
        label={`${title}, ${details}`}
        onPress={onOpen}
        style={styles.draftBody}>
        <PlayThumbnail play={play} width={THUMBNAIL_WIDTH_DP} />
        <View style={styles.draftTexts}>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="textSecondary"
        label={translate('webBoard.drafts.deleteLabel', {title})}
        onPress={deleteWithUndo}
      />
    </Card>
  );
}
