import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from 'components/Button';
import {useOverlayState} from 'components/Overlay/OverlayLayer';
import {PlayPreview} from 'components/PlayPreview';
import {PlayThumbnail} from 'components/PlayThumbnail';
import {Sheet} from 'components/Sheet';
import {Tag} from 'components/Tag';
import {Text} from 'components/Text';
import {clamp} from 'domain/geometry';
import type {Pattern} from 'domain/patterns';
import {getShots} from 'domain/play/records';
import type {Play} from 'domain/play/types';
import {translate} from 'i18n';
import {spacing} from 'theme';

/** The sheet's header, texts and button, and a strip of the screen above it. */
const RESERVED_HEIGHT_DP = 260;
const MIN_PREVIEW_HEIGHT_DP = 280;
const MAX_PREVIEW_HEIGHT_DP = 680;

interface PatternPreviewSheetProps {
  pattern: Pattern;
  play: Play;
  onUse: () => void;
  onClose: () => void;
}

export function PatternPreviewSheet({
  pattern,
  play,
  onUse,
  onClose,
}: PatternPreviewSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const [previewWidth, setPreviewWidth] = useState(0);
  const previewHeight = clamp(
    windowHeight - insets.top - insets.bottom - RESERVED_HEIGHT_DP,
    MIN_PREVIEW_HEIGHT_DP,
    MAX_PREVIEW_HEIGHT_DP,
  );
  // A closing sheet shows a still, so that its playback does not overlap with the opening board.
  const Picture = useOverlayState().isTop ? PlayPreview : PlayThumbnail;
  const shotCount = getShots(play).length;

  return (
    <Sheet
      title={pattern.title}
      onClose={onClose}
      footer={<Button label={translate('patterns.use')} onPress={onUse} />}>
      <View
        style={{height: previewHeight}}
        onLayout={event => setPreviewWidth(event.nativeEvent.layout.width)}>
        {previewWidth > 0 && (
          <Picture play={play} width={previewWidth} height={previewHeight} />
        )}
      </View>
      <View style={styles.details}>
        <Text variant="bodyStrong">{pattern.description}</Text>
        <View style={styles.tags}>
          <Tag label={pattern.situation} />
          <Tag
            label={
              shotCount > 0
                ? translate('common.shotCount', {count: shotCount})
                : translate('patterns.footwork')
            }
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: {gap: spacing.sm},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
