import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type FieldErrors } from 'react-hook-form';
import { hasErrorCode } from '@data/api/errors';
import type { Run } from '@domain/generated/api';
import type { RunFields } from '@domain/runs/runFields';
import { showToast } from '@ui/shared/toast/toastStore';
import { createRunFormSchema, toRunFields, type RunFormControl, type RunFormValues } from '../runForm';

export interface RunFormState {
  control: RunFormControl;
  initialValues: RunFormValues;
  hasChanges: boolean;
  /** Validates, then calls `saveFields`. Rejects with its error unless that belongs to a field. */
  submitForm: (saveFields: (fields: RunFields) => Promise<void>) => Promise<void>;
}

/** An invalid text field takes the focus and scrolls into view. The time picker cannot. */
function reportInvalidStart(errors: FieldErrors<RunFormValues>): void {
  if (errors.startsAt) {
    showToast({ tone: 'error', message: t('runs.editor.time.invalid') });
  }
}

/** When `initialValues` changes, the fields that the user has not edited follow it. */
export function useRunForm(initialValues: RunFormValues, savedRun?: Run): RunFormState {
  const { control, formState, handleSubmit, setError } = useForm<RunFormValues>({
    resolver: standardSchemaResolver(createRunFormSchema(initialValues, savedRun)),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });

  function handleSaveError(error: unknown): void {
    const fieldErrors = hasErrorCode(error, 'validation_failed') ? error.fieldErrors : undefined;
    if (fieldErrors?.capacity ?? fieldErrors?.guestCount) {
      setError('capacityText', { message: t('runs.editor.capacity.rejected') }, { shouldFocus: true });
    } else {
      throw error;
    }
  }

  return {
    control,
    initialValues,
    hasChanges: Object.keys(formState.dirtyFields).length > 0,
    submitForm: saveFields =>
      handleSubmit(values => saveFields(toRunFields(values)).catch(handleSaveError), reportInvalidStart)(),
  };
}
