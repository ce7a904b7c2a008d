import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import type { Run, Sport } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { findCoordinates, formatCoordinates } from '@domain/runs/coordinates';
import { parseMapPin } from '@domain/runs/mapPin';
import type { RunFields } from '@domain/runs/runFields';
import { createTextSchema, isIntegerInRange } from '@ui/shared/forms/schemas';

const fieldsSchema = v.object({
  sport: v.picklist(SPORTS),
  startsAt: v.string(),
  locationText: v.pipe(
    createTextSchema(LIMITS.run.maxLocationLength),
    v.nonEmpty(() => t('runs.editor.location.missing')),
  ),
  pinText: v.pipe(
    v.string(),
    v.rawCheck(({ dataset, addIssue }) => {
      const error = dataset.typed && parseMapPin(dataset.value).error;
      if (error) {
        addIssue({ message: t(`runs.editor.pin.errors.${error}`) });
      }
    }),
  ),
  isPinConfirmed: v.boolean(),
  note: createTextSchema(LIMITS.run.maxNoteLength),
  capacityText: v.pipe(
    v.string(),
    v.trim(),
    v.check(isValidCapacity, () => t('runs.editor.capacity.invalid', LIMITS.run)),
  ),
  guestCount: v.number(),
  repeatsWeekly: v.boolean(),
});

export type RunFormValues = v.InferOutput<typeof fieldsSchema>;
export type RunFormControl = Control<RunFormValues>;
type PinValues = Pick<RunFormValues, 'locationText' | 'pinText' | 'isPinConfirmed'>;

function isValidCapacity(text: string): boolean {
  return text === '' || isIntegerInRange(text, 1, LIMITS.run.maxCapacity);
}

/** Directions lead to the pin, so the pin of the initial location is not saved with another location unconfirmed. */
export function needsPinConfirmation(values: PinValues, initialValues: PinValues): boolean {
  const hasInitialPin = values.pinText !== '' && values.pinText === initialValues.pinText;
  return hasInitialPin && values.locationText.trim() !== initialValues.locationText && !values.isPinConfirmed;
}

/** `savedRun` is the run under edit. It may keep a start that has passed. */
export function createRunFormSchema(
  initialValues: RunFormValues,
  savedRun: Run | undefined,
): v.GenericSchema<RunFormValues> {
  const memberCount = savedRun ? savedRun.headcount - savedRun.guestCount : 1;
  const isValidStart = ({ startsAt }: RunFormValues): boolean =>
    startsAt === savedRun?.startsAt || new Date(startsAt) > new Date();
  const isValidPin = (values: RunFormValues): boolean => !needsPinConfirmation(values, initialValues);
  const isWithinCapacity = ({ capacityText, guestCount }: RunFormValues): boolean =>
    capacityText === '' || memberCount + guestCount <= Number(capacityText);
  return v.pipe(
    fieldsSchema,
    v.forward(
      v.check(isValidStart, () => t('runs.editor.time.past')),
      ['startsAt'],
    ),
    v.forward(
      v.check(isValidPin, () => t('runs.editor.pin.unconfirmed')),
      ['pinText'],
    ),
    v.forward(
      v.check(isWithinCapacity, ({ input }) =>
        t('runs.editor.capacity.underHeadcount', { headcount: memberCount + input.guestCount }),
      ),
      ['capacityText'],
    ),
  );
}

export function toRunFields(values: RunFormValues): RunFields {
  const { sport, startsAt, locationText, guestCount, repeatsWeekly, pinText, capacityText, note } = values;
  return {
    sport,
    startsAt,
    locationText,
    guestCount,
    repeatsWeekly,
    ...(parseMapPin(pinText).coordinates ?? { lat: null, lng: null }),
    note: note === '' ? null : note,
    capacity: capacityText === '' ? null : Number(capacityText),
  };
}

export function toFormValues(run: Run): RunFormValues {
  const { sport, startsAt, locationText, guestCount, repeatsWeekly } = run;
  const coordinates = findCoordinates(run);
  return {
    sport,
    startsAt,
    locationText,
    guestCount,
    repeatsWeekly,
    pinText: coordinates ? formatCoordinates(coordinates) : '',
    isPinConfirmed: false,
    note: run.note ?? '',
    capacityText: run.capacity === null ? '' : String(run.capacity),
  };
}

/** Takes the sport, location, pin and capacity of `lastRun`, which rarely change from one run to the next. */
export function buildNewRunValues(lastRun: Run | undefined, defaultSport: Sport, start: Date): RunFormValues {
  const emptyValues = { sport: defaultSport, locationText: '', pinText: '', isPinConfirmed: false, capacityText: '' };
  return {
    ...(lastRun ? toFormValues(lastRun) : emptyValues),
    startsAt: start.toISOString(),
    note: '',
    guestCount: 0,
    repeatsWeekly: false,
  };
}
