import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {PlayThumbnail} from 'components/PlayThumbnail';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import type {LinkedPlay} from 'data/import/importLink';
import {translate} from 'i18n';
import {spacing} from 'theme';

const THUMBNAIL_WIDTH_DP = 72;

export function LinkedPlayCard({play, shareName}: LinkedPlay): ReactElement {
  return (
    <Card style={styles.card}>
      <PlayThumbnail play={play} width={THUMBNAIL_WIDTH_DP} />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={3}>
          {play.title}
        </Text>
        {play.situation !== '' && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {play.situation}
          </Text>
        )}
        <View style={styles.tags}>
          <Tag label={translate(`common.sport.${play.sport}`)} />
          <Tag label={translate(`common.format.${play.format}`)} />
        </View>
        {shareName !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {translate('backup.import.link.sharedBy', {name: shareName})}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: {flex: 1, gap: spacing.xs},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
