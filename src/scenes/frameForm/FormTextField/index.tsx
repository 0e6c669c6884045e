import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {TextField, type TextFieldProps} from 'components/TextField';
import type {FrameDetailsInput, FrameInput} from '../frameRule';

type DetailName = keyof FrameDetailsInput;

interface FormTextFieldProps extends TextFieldProps {
  name: DetailName;
  /** The field that the return key moves to. */
  nextName?: DetailName;
}

/** Edits one of the enclosing form's `details`. */
export function FormTextField({
  name,
  nextName,
  ...props
}: FormTextFieldProps): ReactElement {
  const {setFocus} = useFormContext<FrameInput>();
  const {field, fieldState} = useController<
    FrameInput,
    `details.${DetailName}`
  >({name: `details.${name}`});
  const returnKeyProps = nextName && {
    returnKeyType: 'next' as const,
    submitBehavior: 'submit' as const,
    onSubmitEditing: () => setFocus(`details.${nextName}`),
  };
  return (
    <TextField
      {...props}
      {...returnKeyProps}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
    />
  );
}
