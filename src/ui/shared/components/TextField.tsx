import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues, Output> extends TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint?: string;
}

/** A text input of a react-hook-form form, with its label and its error. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field label={props.label} hint={hint} error={fieldState.error?.message}>
          <TextBox
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            isInvalid={fieldState.invalid}
            // iOS scrolls the form to a multiline input only when the input does not scroll itself.
            scrollEnabled={false}
            {...props}
          />
        </Field>
      )}
    />
  );
}
