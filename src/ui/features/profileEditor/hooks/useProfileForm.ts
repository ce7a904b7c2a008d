import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { hasErrorCode } from '@data/api/errors';
import { updateProfile } from '@data/currentUser/mutations';
import { useSession } from '@data/session/contexts';
import type { BannerColor, CurrentUser } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { normalizeIdentifier } from '@domain/text';
import { formatError } from '@ui/shared/format/errors';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { suggestHandle } from '../suggestHandle';

const formatHandleLengthError = (): string => t('profileEditor.handle.invalidLength', LIMITS.handle);

const profileSchema = v.object({
  displayName: v.pipe(
    createTextSchema(LIMITS.name.maxLength),
    v.nonEmpty(() => t('profileEditor.displayName.missing')),
  ),
  handle: v.pipe(
    v.string(),
    v.transform(normalizeIdentifier),
    v.minLength(LIMITS.handle.minLength, formatHandleLengthError),
    v.maxLength(LIMITS.handle.maxLength, formatHandleLengthError),
    v.regex(new RegExp(LIMITS.handle.pattern), () => t('profileEditor.handle.invalidCharacters')),
  ),
  sports: v.array(v.picklist(SPORTS)),
  avatarChange: v.nullish(v.string()),
  bannerColor: v.nullable(v.custom<BannerColor>(value => typeof value === 'string')),
});

export type ProfileControl = Control<v.InferOutput<typeof profileSchema>>;

export interface ProfileForm {
  control: ProfileControl;
  isDirty: boolean;
  /** During setup, the handle follows the name until the user edits it. */
  changeDisplayName: (displayName: string) => void;
  focusHandle: () => void;
  submit: Action;
}

export function useProfileForm(user: CurrentUser, onSaved?: () => void): ProfileForm {
  const session = useSession();
  const { control, formState, handleSubmit, getValues, setValue, setError, setFocus } = useForm({
    resolver: standardSchemaResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName ?? '',
      handle: user.handle ?? '',
      sports: user.sports,
      avatarChange: undefined,
      bannerColor: user.bannerColor,
    },
  });
  const { isDirty, isSubmitted } = formState;

  const submit = useAction(
    handleSubmit(async values => {
      try {
        // A lapsed subscriber's stored color stays for their renewal.
        await updateProfile(session, { ...values, bannerColor: user.isPro ? values.bannerColor : undefined });
        onSaved?.();
      } catch (error) {
        if (!hasErrorCode(error, 'handle_taken')) {
          throw error;
        }
        setError('handle', { message: formatError(error) }, { shouldFocus: true });
      }
    }),
  );

  function changeDisplayName(displayName: string): void {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    if (user.handle === null && getValues('handle') === suggestHandle(getValues('displayName'))) {
      setValue('handle', suggestHandle(displayName), options);
    }
    setValue('displayName', displayName, options);
  }

  return { control, isDirty, changeDisplayName, focusHandle: () => setFocus('handle'), submit };
}
