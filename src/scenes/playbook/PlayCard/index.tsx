import {memo} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Card} from 'components/Card';
import {IconButton} from 'components/IconButton';
import {useOpenOverlay} from 'components/Overlay';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import type {PlaySummary} from 'data/plays';
import {translate} from 'i18n';
import {renderDeleteAction} from './DeleteAction';
import {PlayActionsSheet} from './PlayActionsSheet';
import {StoredPlayThumbnail} from './StoredPlayThumbnail';
import {useStyles} from './styles';
import {usePlayActions} from './usePlayActions';
import {useSwipeToDelete} from './useSwipeToDelete';

interface PlayCardProps {
  summary: PlaySummary;
  updatedTime: string;
  isActive: boolean;
  onSelect: (playId: string) => void;
}

function getTagLabels({
  sport,
  format,
  isDrill,
  shotCount,
}: PlaySummary): string[] {
  return [
    translate(`common.sport.${sport}`),
    translate(isDrill ? 'common.drill' : `common.format.${format}`),
    ...(shotCount > 0
      ? [translate('common.shotCount', {count: shotCount})]
      : []),
  ];
}

export const PlayCard = memo(function PlayCardView({
  summary,
  updatedTime,
  isActive,
  onSelect,
}: PlayCardProps) {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const {deleteWithUndo} = usePlayActions(summary);
  const {swipeableProps, isSwiping} = useSwipeToDelete(
    summary.id,
    deleteWithUndo,
  );
  const {id, title, situation} = summary;
  const tagLabels = getTagLabels(summary);

  return (
    <Swipeable
      {...swipeableProps}
      renderRightActions={renderDeleteAction}
      containerStyle={styles.cell}>
      <Card style={isActive && styles.activeCard}>
        <Pressable
          role="button"
          testID="play-card"
          aria-label={[title, situation, ...tagLabels, updatedTime]
            .filter(Boolean)
            .join(', ')}
          onPress={() => !isSwiping() && onSelect(id)}
          style={({pressed}) => [
            styles.body,
            isActive && styles.activeBody,
            pressed && styles.pressedBody,
          ]}>
          <StoredPlayThumbnail playId={id} />
          <View style={styles.texts}>
            <Text variant="subheading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <View style={styles.details}>
              {situation !== '' && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.situation}>
                  {situation}
                </Text>
              )}
              <Text variant="caption" color="textSecondary">
                {situation === '' ? updatedTime : `· ${updatedTime}`}
              </Text>
            </View>
            <View style={styles.tags}>
              {tagLabels.map((label, index) => (
                <Tag key={index} label={label} />
              ))}
            </View>
          </View>
        </Pressable>
        <IconButton
          icon="dots-vertical"
          iconSize={20}
          color="textSecondary"
          label={translate('playbook.actions.label', {title})}
          onPress={() =>
            openOverlay(close => (
              <PlayActionsSheet summary={summary} onClose={close} />
            ))
          }
          style={styles.moreButton}
        />
      </Card>
    </Swipeable>
  );
});
