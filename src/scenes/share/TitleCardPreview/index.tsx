import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DisplayListView} from 'components/DisplayListView';
import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {DisplayList, TextShape} from 'drawing/displayList';
import {drawTitleCard, type TitleCardContent} from 'drawing/titleCard';
import {translate} from 'i18n';
import {createStylesHook, radii, TOUCH_TARGET_DP} from 'theme';

const ASPECT_RATIO = 358 / 204;

interface TitleCardPreviewProps {
  content: TitleCardContent;
  /** Adds an edit button beside the signature. */
  onEditName?: () => void;
}

/** The signature is the last text of a title card. */
function getEditButtonPosition(shapes: DisplayList) {
  const {x, y, fontSize, maxWidth = 0} = shapes.at(-1) as TextShape;
  return {left: x + maxWidth, top: y - fontSize / 3 - TOUCH_TARGET_DP / 2};
}

export function TitleCardPreview({
  content,
  onEditName,
}: TitleCardPreviewProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const height = width / ASPECT_RATIO;
  const shapes = useMemo(
    () => (width > 0 ? drawTitleCard(content, {width, height}) : null),
    [content, width, height],
  );
  const texts = [
    content.play.title,
    content.play.situation,
    content.shareName ?? translate('common.appName'),
  ].filter(text => text !== '');
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={translate('share.titleCard.label', {
          texts: texts.join(', '),
        })}
        style={StyleSheet.absoluteFill}>
        {shapes && (
          <DisplayListView shapes={shapes} width={width} height={height} />
        )}
      </View>
      {shapes && onEditName && (
        <Touchable
          label={translate('share.titleCard.editName')}
          onPress={onEditName}
          style={[styles.editButton, getEditButtonPosition(shapes)]}>
          <View style={styles.editCircle}>
            <Icon name="pencil" size={15} color="onDark" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    card: {
      width: '100%',
      aspectRatio: ASPECT_RATIO,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.panelStart,
    },
    editButton: {
      position: 'absolute',
      width: TOUCH_TARGET_DP,
      height: TOUCH_TARGET_DP,
      alignItems: 'center',
      justifyContent: 'center',
    },
    editCircle: {
      padding: 6,
      borderRadius: radii.pill,
      backgroundColor: colors.onDarkControl,
    },
  }),
);
