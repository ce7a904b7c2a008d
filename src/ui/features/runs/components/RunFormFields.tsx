import type { ReactNode } from 'react';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { startOfMinute } from 'date-fns/startOfMinute';
import { startOfToday } from 'date-fns/startOfToday';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/generated/catalog';
import {
  CardList,
  DateTimeField,
  ListRow,
  SectionHeader,
  SportGrid,
  Stepper,
  SwitchRow,
  TextField,
} from '@ui/shared/components';
import { mdiAccountMultipleOutline, mdiMapMarkerOutline } from '@ui/shared/generated/icons';
import type { RunFormState } from '../hooks/useRunForm';
import type { RunFormControl } from '../runForm';
import { MapPinField } from './MapPinField';

function SportField({ control }: { control: RunFormControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'sport' }).field;
  return (
    <SportGrid role="radio" label={t('runs.editor.sport')} selectedSports={[value]} onPress={onChange} isCompact />
  );
}

function StartFields({ control }: { control: RunFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'startsAt' });
  const value = new Date(field.value);
  const setStart = (start: Date): void => field.onChange(startOfMinute(start).toISOString());
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('runs.editor.date')}
        value={value}
        minimumDate={min([startOfToday(), value])}
        onChange={setStart}
      />
      <DateTimeField
        mode="time"
        label={t('runs.editor.time.label')}
        value={value}
        error={fieldState.error?.message}
        onChange={setStart}
      />
    </>
  );
}

function WeeklyField({ control }: { control: RunFormControl }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'repeatsWeekly' });
  const weekday = format(useWatch({ control, name: 'startsAt' }), 'EEEE');
  return (
    <CardList>
      <SwitchRow
        title={t('runs.editor.weekly.label')}
        subtitle={t('runs.editor.weekly.hint', { weekday, dayCount: LIMITS.run.openAheadDays })}
        value={field.value}
        onChange={field.onChange}
      />
    </CardList>
  );
}

function GuestCountField({ control }: { control: RunFormControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'guestCount' }).field;
  const label = t('runs.editor.guests.label');
  return (
    <CardList>
      <ListRow
        title={label}
        subtitle={t('runs.editor.guests.hint')}
        actions={<Stepper label={label} value={value} min={0} max={LIMITS.run.maxGuestCount} onChange={onChange} />}
      />
    </CardList>
  );
}

export function RunFormFields({ form }: { form: RunFormState }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <SportField control={control} />
      <StartFields control={control} />
      <WeeklyField control={control} />
      <TextField
        control={control}
        name="locationText"
        label={t('runs.editor.location.label')}
        placeholder={t('runs.editor.location.placeholder')}
        icon={mdiMapMarkerOutline}
        maxLength={LIMITS.run.maxLocationLength}
        autoCapitalize="words"
        textContentType="location"
        returnKeyType="done"
      />
      <MapPinField form={form} />
      <SectionHeader title={t('runs.editor.options')} />
      <GuestCountField control={control} />
      <TextField
        control={control}
        name="capacityText"
        label={t('runs.editor.capacity.label')}
        placeholder={t('runs.editor.capacity.placeholder')}
        hint={t('runs.editor.capacity.hint')}
        icon={mdiAccountMultipleOutline}
        inputMode="numeric"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="note"
        label={t('runs.editor.note.label')}
        placeholder={t('runs.editor.note.placeholder')}
        maxLength={LIMITS.run.maxNoteLength}
        multiline
      />
    </>
  );
}
