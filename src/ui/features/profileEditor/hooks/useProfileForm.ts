import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { hasErrorCode } from '@data/api/errors';
import { updateProfile } from '@data/currentUser/mutations';
import { useSession } from '@data/session/contexts';
import type { BannerColor, CurrentUser } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { normalizeIdentifier } from '@domain/text';
import { formatError } from '@ui/shared/format/errors';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';

const handleLengthError = { error: () => t('profileEditor.handle.invalidLength', LIMITS.handle) };

const profileSchema = z.object({
  displayName: createTextSchema(LIMITS.name.maxLength).min(1, { error: () => t('profileEditor.displayName.missing') }),
  handle: z
    .string()
    .overwrite(normalizeIdentifier)
    .min(LIMITS.handle.minLength, handleLengthError)
    .max(LIMITS.handle.maxLength, handleLengthError)
    .regex(new RegExp(LIMITS.handle.pattern), { error: () => t('profileEditor.handle.invalidCharacters') }),
  sports: z.array(z.enum(SPORTS)),
  avatarChange: z.string().nullish(),
  bannerColor: z.custom<BannerColor | null>(),
});

export type ProfileControl = Control<z.infer<typeof profileSchema>>;

interface ProfileForm {
  control: ProfileControl;
  isDirty: boolean;
  submit: Action;
}

export function useProfileForm(user: CurrentUser, onSaved?: () => void): ProfileForm {
  const session = useSession();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user.displayName ?? '',
      handle: user.handle ?? '',
      sports: user.sports,
      avatarChange: undefined,
      bannerColor: user.bannerColor,
    },
  });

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

  return { control, isDirty: formState.isDirty, submit };
}
