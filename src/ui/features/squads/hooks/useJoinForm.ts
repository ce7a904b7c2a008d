import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';
import { hasErrorCode } from '@data/api/errors';
import { useSession } from '@data/session/contexts';
import { joinSquad } from '@data/squads/inviteMutations';
import { useInvitePreview } from '@data/squads/queries';
import type { InvitePreview } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { formatInviteCode, parseInviteCode } from '@domain/squads/inviteCodes';
import { formatError } from '@ui/shared/format/errors';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

const joinSchema = v.object({
  inviteCode: v.pipe(
    v.string(),
    v.transform(parseInviteCode),
    v.string(() => t('squads.join.malformed', { length: LIMITS.squad.inviteCodeLength })),
  ),
});

interface JoinFormState {
  text: string;
  setText: (text: string) => void;
  error: string | undefined;
  /** Null while `text` has no code, has a code that matches no squad, or cannot be looked up offline. */
  previewQuery: UseQueryResult<InvitePreview> | null;
  submit: Action;
}

export function useJoinForm(initialText: string): JoinFormState {
  const session = useSession();
  const navigation = useAppNavigation();
  const initialCode = parseInviteCode(initialText);
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(joinSchema),
    defaultValues: { inviteCode: initialCode ? formatInviteCode(initialCode) : initialText },
  });
  const { field, fieldState } = useController({ control, name: 'inviteCode' });
  const enteredCode = parseInviteCode(field.value);
  const previewQuery = useInvitePreview(enteredCode);
  const isUnknownCode = hasErrorCode(previewQuery.error, 'invalid_invite_code');

  // The keyboard would cover the preview.
  useEffect(() => {
    if (previewQuery.isSuccess) {
      Keyboard.dismiss();
    }
  }, [previewQuery.isSuccess]);

  const submit = useAction(
    handleSubmit(async ({ inviteCode }) => {
      try {
        const squad = await joinSquad(session, inviteCode);
        session.device.haptics.playHaptic('success');
        navigation.replace('SquadDetail', { squadId: squad.id });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_invite_code', 'removed_from_squad', 'squad_full')) {
          throw error;
        }
        setError('inviteCode', { message: formatError(error) });
      }
    }),
  );

  return {
    text: field.value,
    setText: field.onChange,
    error: isUnknownCode ? formatError(previewQuery.error) : fieldState.error?.message,
    previewQuery: enteredCode === null || isUnknownCode || previewQuery.isPaused ? null : previewQuery,
    submit,
  };
}
