import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import {FieldError, TextField} from 'components/TextField';
import {translate} from 'i18n';
import {useIsNarrow} from 'theme/useIsNarrow';
import type {StringJobForm} from '../stringJobRules';
import {useStyles} from './styles';
import {Suggestions} from './Suggestions';
import {TensionStepper} from './TensionStepper';

export type StringDirection = 'mains' | 'crosses';

/** Clearing one field can make an optional job blank, which clears the errors of the others. */
const JOB_RULES = {deps: 'job'} as const;

interface StringRowProps {
  direction: StringDirection;
  hasSuggestions: boolean;
  onNameFocus: () => void;
  onSuggestionChosen: () => void;
}

/** The name and tension of the mains or the crosses. */
export function StringRow({
  direction,
  hasSuggestions,
  onNameFocus,
  onSuggestionChosen,
}: StringRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const name = useController<StringJobForm, `job.${StringDirection}`>({
    name: `job.${direction}`,
    rules: JOB_RULES,
  });
  const tension = useController<StringJobForm, `job.${StringDirection}Tension`>(
    {name: `job.${direction}Tension`, rules: JOB_RULES},
  );
  const job = useWatch<StringJobForm, 'job'>({name: 'job'});
  const suggestions = hasSuggestions && (
    <Suggestions
      text={name.field.value}
      onChoose={suggestion => {
        name.field.onChange(suggestion);
        Keyboard.dismiss();
        onSuggestionChosen();
      }}
    />
  );
  return (
    <View>
      <View style={isNarrow ? styles.column : styles.row}>
        <TextField
          ref={name.field.ref}
          label={translate(`bag.job.${direction}`)}
          placeholder={translate(`bag.job.${direction}Placeholder`)}
          value={name.field.value}
          error={name.fieldState.error?.message}
          onChangeText={name.field.onChange}
          onFocus={onNameFocus}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          style={!isNarrow && styles.name}
        />
        {isNarrow && suggestions}
        <TensionStepper
          ref={tension.field.ref}
          label={translate(`bag.job.${direction}Tension`)}
          value={tension.field.value}
          inheritedValue={direction === 'crosses' ? job.mainsTension : ''}
          unit={job.unit}
          hasVisibleLabel={isNarrow}
          isInvalid={tension.fieldState.invalid}
          onChange={tension.field.onChange}
        />
      </View>
      <FieldError message={tension.fieldState.error?.message} />
      {!isNarrow && suggestions}
    </View>
  );
}
