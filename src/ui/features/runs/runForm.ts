import { t } from 'i18next';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Run, Sport } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { findCoordinates, formatCoordinates } from '@domain/runs/coordinates';
import { parseMapPin } from '@domain/runs/mapPin';
import { suggestStartTime, type RunFields } from '@domain/runs/runFields';
import { createTextSchema } from '@ui/shared/forms/schemas';

const fieldsSchema = z.object({
  sport: z.enum(SPORTS),
  startsAt: z.string(),
  locationText: createTextSchema(LIMITS.run.maxLocationLength).min(1, {
    error: () => t('runs.editor.location.missing'),
  }),
  pinText: z.string().superRefine((text, context) => {
    const { error } = parseMapPin(text);
    if (error) {
      context.addIssue({ code: 'custom', message: t(`runs.editor.pin.errors.${error}`) });
    }
  }),
  note: createTextSchema(LIMITS.run.maxNoteLength),
  capacityText: z
    .string()
    .trim()
    .refine(isValidCapacity, { error: () => t('runs.editor.capacity.invalid', LIMITS.run) }),
  guestCount: z.number(),
  repeatsWeekly: z.boolean(),
});

export type RunFormValues = z.infer<typeof fieldsSchema>;
export type RunFormControl = Control<RunFormValues>;

function isValidCapacity(text: string): boolean {
  return text === '' || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= LIMITS.run.maxCapacity);
}

/** `savedRun` is the run under edit. It may keep a start that has passed. */
export function createRunFormSchema(savedRun: Run | undefined): typeof fieldsSchema {
  const memberCount = savedRun ? savedRun.headcount - savedRun.guestCount : 1;
  return fieldsSchema.superRefine(({ startsAt, capacityText, guestCount }, context) => {
    if (startsAt !== savedRun?.startsAt && new Date(startsAt) <= new Date()) {
      context.addIssue({ code: 'custom', path: ['startsAt'], message: t('runs.editor.time.past') });
    }
    const headcount = memberCount + guestCount;
    if (capacityText !== '' && Number(capacityText) < headcount) {
      const message = t('runs.editor.capacity.underHeadcount', { headcount });
      context.addIssue({ code: 'custom', path: ['capacityText'], message });
    }
  });
}

export function toRunFields({ pinText, capacityText, note, ...otherValues }: RunFormValues): RunFields {
  return {
    ...otherValues,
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
    note: run.note ?? '',
    capacityText: run.capacity === null ? '' : String(run.capacity),
  };
}

/** Takes the sport, location, pin and capacity of `lastRun`, which rarely change from one run to the next. */
export function buildNewRunValues(lastRun: Run | undefined, defaultSport: Sport, now: Date): RunFormValues {
  const emptyValues = { sport: defaultSport, locationText: '', pinText: '', capacityText: '' };
  return {
    ...(lastRun ? toFormValues(lastRun) : emptyValues),
    startsAt: suggestStartTime(lastRun, now).toISOString(),
    note: '',
    guestCount: 0,
    repeatsWeekly: false,
  };
}
