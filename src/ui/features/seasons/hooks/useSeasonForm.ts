import { useState } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import { startSeason, updateSeason } from '@data/seasons/mutations';
import { useEndedSeasons } from '@data/seasons/queries';
import { useSession } from '@data/session/contexts';
import { pickChangedFields } from '@domain/changes';
import type { Season } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { calculateEndDate, toCalendarDate } from '@domain/seasons';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

const DEFAULT_WEEK_COUNT = 12;

const calendarDateSchema = v.pipe(v.string(), v.isoDate());

const seasonSchema = v.pipe(
  v.object({
    name: v.pipe(
      createTextSchema(LIMITS.season.maxNameLength),
      v.nonEmpty(() => t('seasons.editor.name.missing')),
    ),
    startsOn: calendarDateSchema,
    endsOn: calendarDateSchema,
    sport: v.nullable(v.picklist(SPORTS)),
  }),
  v.forward(
    v.check(
      ({ startsOn, endsOn }) => endsOn >= startsOn,
      () => t('seasons.editor.endsOn.beforeStart'),
    ),
    ['endsOn'],
  ),
);

type SeasonValues = v.InferOutput<typeof seasonSchema>;

export type SeasonControl = Control<SeasonValues>;

interface SeasonFormState {
  control: SeasonControl;
  isDirty: boolean;
  submit: Action;
}

function createDefaultValues(seasonNumber: number): SeasonValues {
  const name = t('seasons.editor.name.default', { number: seasonNumber });
  const today = toCalendarDate(new Date());
  return { name, startsOn: today, endsOn: calculateEndDate(today, DEFAULT_WEEK_COUNT), sport: null };
}

function toSeasonValues({ name, startsOn, endsOn, sport }: Season): SeasonValues {
  return { name, startsOn, endsOn, sport };
}

/** Edits `season`, or starts a season when it is undefined. The fields that the user has not edited follow `season`. */
export function useSeasonForm(squadId: string, season: Season | undefined): SeasonFormState {
  const session = useSession();
  const navigation = useAppNavigation();
  const [id] = useState(() => season?.id ?? createId());
  const endedSeasonCount = useEndedSeasons(squadId).data?.length ?? 0;
  const initialValues = season ? toSeasonValues(season) : createDefaultValues(endedSeasonCount + 1);
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(seasonSchema),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });

  async function saveNewSeason(values: SeasonValues): Promise<void> {
    await startSeason(session, { id, squadId, ...values });
    session.device.haptics.playHaptic('success');
    navigation.goBack();
  }

  async function saveChanges(values: SeasonValues): Promise<void> {
    await updateSeason(session, id, pickChangedFields(initialValues, values));
    showSuccessToast(t('seasons.editor.saved'));
    navigation.goBack();
  }

  const submit = useAction(handleSubmit(season ? saveChanges : saveNewSeason));
  return { control, isDirty: Object.keys(formState.dirtyFields).length > 0, submit };
}
