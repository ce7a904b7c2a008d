import { useState } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { v4 as generateUuid } from 'uuid';
import * as v from 'valibot';
import { startSeason } from '@data/seasons/mutations';
import { useEndedSeasons } from '@data/seasons/queries';
import { useSession } from '@data/session/contexts';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { calculateEndDate, toCalendarDate } from '@domain/seasons';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';

const DEFAULT_WEEK_COUNT = 12;

const calendarDateSchema = v.pipe(v.string(), v.isoDate());

const seasonSchema = v.pipe(
  v.object({
    name: v.pipe(
      createTextSchema(LIMITS.season.maxNameLength),
      v.nonEmpty(() => t('seasons.start.name.missing')),
    ),
    startsOn: calendarDateSchema,
    endsOn: calendarDateSchema,
    sport: v.nullable(v.picklist(SPORTS)),
  }),
  v.forward(
    v.check(
      ({ startsOn, endsOn }) => endsOn >= startsOn,
      () => t('seasons.start.endsOn.beforeStart'),
    ),
    ['endsOn'],
  ),
);

export type SeasonControl = Control<v.InferOutput<typeof seasonSchema>>;

interface SeasonForm {
  control: SeasonControl;
  isDirty: boolean;
  submit: Action;
}

export function useSeasonForm(squadId: string, onStarted: () => void): SeasonForm {
  const session = useSession();
  const [id] = useState(() => generateUuid());
  const endedSeasonCount = useEndedSeasons(squadId).data?.length ?? 0;
  const name = t('seasons.start.name.default', { number: endedSeasonCount + 1 });
  const today = toCalendarDate(new Date());
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(seasonSchema),
    defaultValues: { name, startsOn: today, endsOn: calculateEndDate(today, DEFAULT_WEEK_COUNT), sport: null },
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
