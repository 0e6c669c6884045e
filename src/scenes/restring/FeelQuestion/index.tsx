import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {FEELS, type Feel} from 'domain/bag/schema';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {translate} from 'i18n';
import {useServices} from 'services/ServicesContext';
import {COMPACT_MAX_FONT_SCALE} from 'theme';
import {useStyles} from './styles';

interface FeelOptionProps {
  feel: Feel;
  isSelected: boolean;
  onPress: () => void;
}

function FeelOption({
  feel,
  isSelected,
  onPress,
}: FeelOptionProps): ReactElement {
  const styles = useStyles();
  const label = translate(`bag.feel.${feel}.label`);
  const description = translate(`bag.feel.${feel}.description`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Text
        variant="subheading"
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? 'onAccent' : 'textSecondary'}
        style={styles.description}>
        {description}
      </Text>
    </Touchable>
  );
}

/** Edits the `endFeel` field of the enclosing form. Skip clears it and hides the options. */
export function FeelQuestion({question}: {question: string}): ReactElement {
  const styles = useStyles();
  const {haptics} = useServices();
  const {field} = useController<{endFeel: Feel | null}>({name: 'endFeel'});
  const [isSkipped, setIsSkipped] = useState(false);
  return (
    <View>
      <View style={styles.header}>
        <Text
          variant="subheading"
          color={isSkipped ? 'textSecondary' : 'text'}
          style={styles.question}>
          {isSkipped ? translate('bag.feelQuestion.skipped') : question}
        </Text>
        <Button
          variant="link"
          size="small"
          label={translate(`bag.feelQuestion.${isSkipped ? 'rate' : 'skip'}`)}
          onPress={() => {
            field.onChange(null);
            setIsSkipped(!isSkipped);
          }}
          style={styles.skipButton}
        />
      </View>
      {!isSkipped && (
        <View role="radiogroup" aria-label={question} style={styles.options}>
          {FEELS.map(feel => (
            <FeelOption
              key={feel}
              feel={feel}
              isSelected={feel === field.value}
              onPress={() => {
                haptics.trigger('select');
                field.onChange(feel);
              }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
