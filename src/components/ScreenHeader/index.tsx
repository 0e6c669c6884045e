import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import {useStyles} from './styles';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Makes the title a button with the given accessible name. */
  titleAction?: {label: string; onPress: () => void};
  /** Trailing controls, in the `onDark` colours. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleAction,
  children,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const isTopLevel = !onBack && !titleAction;
  const titleTexts = (
    <>
      <Text
        role="heading"
        variant={isTopLevel ? 'title' : 'subheading'}
        color="onDark"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="caption"
          color="onDarkSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  const titleStyle = [styles.title, !onBack && styles.leadingTitle];
  return (
    <View style={styles.bar}>
      {onBack && (
        <Touchable
          label={translate('common.back')}
          onPress={onBack}
          style={styles.backButton}>
          <View style={styles.backOutline} />
          <Icon name="chevron-left" color="onDark" size={26} />
        </Touchable>
      )}
      {titleAction ? (
        <Touchable {...titleAction} style={titleStyle}>
          {titleTexts}
        </Touchable>
      ) : (
        <View style={titleStyle}>{titleTexts}</View>
      )}
      {children}
    </View>
  );
}
