import {useRef, useState, type ComponentRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'components/IconButton';
import {Backdrop} from 'components/Overlay/Backdrop';
import {PLAYBACK_BAR_HEIGHT} from 'components/PlaybackBar';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {MAX_CUE_LENGTH, MAX_LABEL_LENGTH} from 'domain/play/limits';
import {countCodePoints, truncateText} from 'domain/text';
import {translate} from 'i18n';
import {
  CONTENT_MAX_WIDTH_DP,
  createStylesHook,
  gradients,
  spacing,
} from 'theme';
import type {TextEntry} from './textEntry';

interface TextEntryBarProps {
  entry: TextEntry;
  onChangeText: (text: string) => void;
  /** Reports the bar's top edge in window coordinates, which changes with the keyboard. */
  onMove: (top: number) => void;
  /** Every way to close the bar keeps the text. */
  onDone: (text: string) => void;
}

/** The field for a cue or a player's label, above the keyboard. */
export function TextEntryBar({
  entry,
  onChangeText,
  onMove,
  onDone,
}: TextEntryBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const spacer = useRef<ComponentRef<typeof View>>(null);
  const [text, setText] = useState(entry.text);
  const isLabel = entry.kind === 'label';
  const maxLength = isLabel ? MAX_LABEL_LENGTH : MAX_CUE_LENGTH;
  const remainingCount = maxLength - countCodePoints(text);
  const finish = () => onDone(text);

  return (
    <Backdrop alignment="bottom" isTransparent onDismiss={finish}>
      <View
        ref={spacer}
        collapsable={false}
        onLayout={() =>
          spacer.current?.measureInWindow((_x, y, _width, height) =>
            onMove(y + height),
          )
        }
        style={styles.spacer}
      />
      <View
        style={[styles.bar, {minHeight: PLAYBACK_BAR_HEIGHT + insets.bottom}]}>
        <View style={styles.row}>
          <TextField
            label={translate(`board.textEntry.${isLabel ? 'label' : 'cue'}`)}
            placeholder={
              isLabel ? undefined : translate('board.textEntry.cuePlaceholder')
            }
            value={text}
            autoFocus
            selectTextOnFocus={isLabel}
            autoCapitalize={isLabel ? 'words' : 'sentences'}
            returnKeyType="done"
            onChangeText={typedText => {
              const nextText = truncateText(typedText, maxLength);
              setText(nextText);
              onChangeText(nextText);
            }}
            onSubmitEditing={finish}
            onKeyPress={({nativeEvent}) =>
              nativeEvent.key === 'Escape' && finish()
            }
            trailing={
              <Text
                accessibilityLabel={translate('board.textEntry.remaining', {
                  count: remainingCount,
                })}
                variant="caption"
                color={remainingCount === 0 ? 'danger' : 'textSecondary'}
                style={styles.counter}>
                {remainingCount}
              </Text>
            }
            style={styles.field}
          />
          <IconButton
            icon="check"
            color="onAccent"
            label={translate('common.done')}
            onPress={finish}
            style={styles.doneButton}
          />
        </View>
      </View>
    </Backdrop>
  );
}

const useStyles = createStylesHook(({colors}) =>
  StyleSheet.create({
    spacer: {flex: 1, alignSelf: 'stretch', pointerEvents: 'none'},
    bar: {
      alignSelf: 'stretch',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      backgroundColor: colors.background,
    },
    row: {
      width: '100%',
      maxWidth: CONTENT_MAX_WIDTH_DP,
      height: PLAYBACK_BAR_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    field: {flex: 1},
    counter: {marginLeft: spacing.sm},
    doneButton: {
      width: 54,
      height: 54,
      backgroundColor: colors.accent,
      backgroundImage: gradients.accent,
    },
  }),
);
