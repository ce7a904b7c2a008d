import { useState } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import * as v from 'valibot';
import { useSession } from '@data/session/contexts';
import { createSquad, updateSquad } from '@data/squads/mutations';
import { pickChangedFields } from '@domain/changes';
import type { Squad } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

const { minNameLength, maxNameLength } = LIMITS.squad;

const squadSchema = v.object({
  name: v.pipe(
    createTextSchema(maxNameLength),
    v.nonEmpty(() => t('squads.editor.name.missing')),
    v.minCodePoints(minNameLength, () => t('squads.editor.name.tooShort', { minLength: minNameLength })),
  ),
  photoChange: v.nullish(v.string()),
});

type SquadValues = v.InferOutput<typeof squadSchema>;

export type SquadControl = Control<SquadValues>;

interface SquadFormState {
  control: SquadControl;
  isDirty: boolean;
  submit: Action;
}

/** Edits `squad`, or creates a squad when it is undefined. A name that the user has not edited follows `squad`. */
export function useSquadForm(squad: Squad | undefined): SquadFormState {
  const session = useSession();
  const navigation = useAppNavigation();
  const [id] = useState(() => squad?.id ?? createId());
  const initialValues: SquadValues = { name: squad?.name ?? '', photoChange: undefined };
  const { control, formState, handleSubmit } = useForm({
    resolver: standardSchemaResolver(squadSchema),
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });

  async function saveNewSquad(values: SquadValues): Promise<void> {
    await createSquad(session, id, values);
    navigation.replace('SquadDetail', { squadId: id, tab: 'members' });
  }

  async function saveChanges(values: SquadValues): Promise<void> {
    await updateSquad(session, id, pickChangedFields(initialValues, values));
    showSuccessToast(t('squads.editor.saved'));
    navigation.goBack();
  }

  const submit = useAction(handleSubmit(squad ? saveChanges : saveNewSquad));
  return { control, isDirty: Object.keys(formState.dirtyFields).length > 0, submit };
}
