import {type ReactElement, useContext, useId, useRef} from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import type {View} from 'react-native';

import {FocusedFieldContext} from 'src/hooks/useKeyboardScroll';

import {Field} from './Field';
import {TextBox, type TextBoxProps} from './TextBox';

type FormTextFieldProps<Input extends FieldValues, Output> = Omit<
  TextBoxProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'hasError' | 'ref'
> & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  hint?: string;
};

/** A labelled text input bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  ...boxProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: {ref: inputRef, value, onChange, onBlur},
    fieldState: {error},
  } = useController({control, name});
  const labelId = useId();
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  return (
    <Field
      ref={fieldRef}
      label={boxProps.label}
      labelId={labelId}
      hint={hint}
      errorMessage={error?.message}>
      <TextBox
        {...boxProps}
        ref={inputRef}
        aria-labelledby={labelId}
        value={value}
        hasError={error !== undefined}
        accessibilityHint={error?.message ?? hint}
        onChangeText={onChange}
        onFocus={() => setFocusedField(fieldRef.current)}
        onBlur={onBlur}
      />
    </Field>
  );
}
