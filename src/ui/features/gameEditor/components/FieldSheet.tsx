import type { ReactNode } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button, Sheet, TextField } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';

interface FieldSheetProps extends Pick<TextInputProps, 'autoCapitalize' | 'inputMode' | 'selectTextOnFocus'> {
  title: string;
  label: string;
  hint?: string;
  initialText: string;
  schema: v.GenericSchema<string>;
  /** The sheet shows a spinner until this settles, and closes when it succeeds. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}

/** A form with one text field. */
export function FieldSheet({ title, initialText, schema, onSave, onClose, ...fieldProps }: FieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(v.object({ text: schema })),
    defaultValues: { text: initialText },
  });

  function closeSheet(): void {
    Keyboard.dismiss();
    onClose();
  }

  const submit = useAction(
    handleSubmit(async ({ text }) => {
      await onSave(text);
      closeSheet();
    }),
  );

  return (
    <Sheet title={title} onClose={closeSheet}>
      <TextField
        control={control}
        name="text"
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submit.run()}
        {...fieldProps}
      />
      <Button label={t('common.save')} onPress={submit.run} isPending={submit.isPending} />
    </Sheet>
  );
}
