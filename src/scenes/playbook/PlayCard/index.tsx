import {memo, useEffect, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {useOpenOverlay} from 'components/Overlay';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {PlaySummary} from 'data/plays';
import {translate} from 'i18n';
import {PlayActionsSheet} from './PlayActionsSheet';
import {StoredPlayThumbnail} from './StoredPlayThumbnail';
import {THUMBNAIL_WIDTH_DP, useStyles} from './styles';
import {usePlayActions} from './usePlayActions';

const DELETE_SWIPE_DISTANCE_DP = 110;

interface PlayCardProps {
  summary: PlaySummary;
  updatedTime: string;
  isActive: boolean;
  onSelect: (playId: string) => void;
}

function DeleteAction(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon name="trash-can-outline" color="onDanger" />
      <Text variant="bodyStrong" color="onDanger">
        {translate('common.delete')}
      </Text>
    </View>
  );
}

function renderDeleteAction(): ReactElement {
  return <DeleteAction />;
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
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const {id, title, situation} = summary;
  const tagLabels = getTagLabels(summary);

  // The list reuses a swiped card for another play.
  useEffect(() => {
    if (isSwiping.current) {
      isSwiping.current = false;
      swipeableRef.current?.reset();
    }
  }, [id]);

  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteAction}
      rightThreshold={DELETE_SWIPE_DISTANCE_DP}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={deleteWithUndo}
      containerStyle={styles.cell}>
      <Card style={isActive && styles.activeCard}>
        <Touchable
          testID="play-card"
          label={[title, situation, ...tagLabels, updatedTime]
            .filter(Boolean)
            .join(', ')}
          onPress={() => !isSwiping.current && onSelect(id)}
          style={[styles.body, isActive && styles.activeBody]}>
          <View style={styles.thumbnail}>
            <StoredPlayThumbnail summary={summary} width={THUMBNAIL_WIDTH_DP} />
          </View>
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
        </Touchable>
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
