import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import { z } from 'zod';
import { startSeason } from '@data/seasons/mutations';
import { useSession } from '@data/session/contexts';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { calculateEndDate, toCalendarDate } from '@domain/seasons';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';

const DEFAULT_WEEK_COUNT = 12;

const seasonSchema = z
  .object({
    name: createTextSchema(LIMITS.season.maxNameLength).min(1, { error: () => t('seasons.start.name.missing') }),
    startsOn: z.iso.date(),
    endsOn: z.iso.date(),
    sport: z.enum(SPORTS).nullable(),
  })
  .refine(({ startsOn, endsOn }) => endsOn >= startsOn, {
    path: ['endsOn'],
    error: () => t('seasons.start.endsOn.beforeStart'),
  });

export type SeasonControl = Control<z.infer<typeof seasonSchema>>;

interface SeasonForm {
  control: SeasonControl;
  isDirty: boolean;
  submit: Action;
}

export function useSeasonForm(squadId: string, onStarted: () => void): SeasonForm {
  const session = useSession();
  const [id] = useState(() => generateUuid());
  const today = toCalendarDate(new Date());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(seasonSchema),
    defaultValues: { name: '', startsOn: today, endsOn: calculateEndDate(today, DEFAULT_WEEK_COUNT), sport: null },
  });

  const submit = useAction(
    handleSubmit(async values => {
      await startSeason(session, { id, squadId, ...values });
      session.device.haptics.playHaptic('success');
      onStarted();
    }),
  );

  return { control, isDirty: formState.isDirty, submit };
}
