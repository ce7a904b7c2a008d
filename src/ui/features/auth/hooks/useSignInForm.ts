import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useAuth } from '@data/session/contexts';
import { LIMITS } from '@domain/generated/catalog';
import { normalizeIdentifier } from '@domain/text';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

const signInSchema = z.object({
  email: createTextSchema(LIMITS.email.maxLength)
    .overwrite(normalizeIdentifier)
    .pipe(z.email({ error: () => t('auth.email.invalid') })),
});

export function useSignInForm(): { control: Control<z.infer<typeof signInSchema>>; submit: Action } {
  const navigation = useAppNavigation();
  const { requestCode } = useAuth();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(signInSchema), defaultValues: { email: '' } });

  const submit = useAction(
    handleSubmit(async ({ email }) => {
      await requestCode(email);
      navigation.navigate('VerifyCode', { email });
    }),
  );

  return { control, submit };
}
