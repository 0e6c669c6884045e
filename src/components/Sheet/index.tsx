import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton} from 'components/IconButton';
import {Backdrop} from 'components/Overlay/Backdrop';
import {useOverlayState} from 'components/Overlay/OverlayLayer';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import {useStyles} from './styles';

const DISMISS_DISTANCE_DP = 80;

interface SheetProps {
  title: string;
  /** Every way to dismiss the sheet calls this; it may ask before it closes. */
  onClose: () => void;
  /** A control between the title and the close button. */
  headerControl?: ReactNode;
  /** Stays visible below the scrolling content, also with the keyboard open. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  onClose,
  headerControl,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const {visibility} = useOverlayState();
  const dragOffset = useSharedValue(0);

  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: event => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      dragOffset.set(withTiming(0));
      if (!event.canceled && event.translationY > DISMISS_DISTANCE_DP) {
        scheduleOnRN(onClose);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: (1 - visibility.get()) * windowHeight + dragOffset.get()},
    ],
  }));

  return (
    <Backdrop alignment="bottom" onDismiss={onClose}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, {paddingBottom: insets.bottom}, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <View style={styles.header}>
              <Text
                role="heading"
                variant="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.title}>
                {title}
              </Text>
              {headerControl}
              <IconButton
                icon="close"
                label={translate('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Backdrop>
  );
}
