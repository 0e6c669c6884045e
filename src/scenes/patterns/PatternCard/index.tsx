import {memo, useMemo} from 'react';
import {View} from 'react-native';
import {useCardStyles} from 'components/Card';
import {PlayThumbnail} from 'components/PlayThumbnail';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {buildPatternPlay, type Pattern} from 'domain/patterns';
import {translate} from 'i18n';
import {styles, THUMBNAIL_INSET_DP} from './styles';

const THUMBNAIL_HEIGHT_RATIO = 1.28;

interface PatternCardProps {
  pattern: Pattern;
  columnWidth: number;
  onSelect: (pattern: Pattern) => void;
}

export const PatternCard = memo(
  ({pattern, columnWidth, onSelect}: PatternCardProps) => {
    const cardStyles = useCardStyles();
    const play = useMemo(() => buildPatternPlay(pattern), [pattern]);
    const {title, description} = pattern;
    const thumbnailWidth = columnWidth - 2 * THUMBNAIL_INSET_DP;
    return (
      <Touchable
        testID="pattern-card"
        label={translate('patterns.cardLabel', {title, description})}
        onPress={() => onSelect(pattern)}
        style={[cardStyles.card, styles.card]}>
        <PlayThumbnail
          play={play}
          width={thumbnailWidth}
          height={Math.round(thumbnailWidth * THUMBNAIL_HEIGHT_RATIO)}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </Touchable>
    );
  },
);
