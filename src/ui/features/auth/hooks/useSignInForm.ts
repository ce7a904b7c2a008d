import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { useAuth } from '@data/session/contexts';
import { LIMITS } from '@domain/generated/catalog';
import { normalizeIdentifier } from '@domain/text';
import { createTextSchema } from '@ui/shared/forms/schemas';
import { useAction, type Action } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z]{2,}$/;

const formatEmailError = (): string => t('auth.email.invalid');

const signInSchema = v.object({
  email: v.pipe(
    createTextSchema(LIMITS.email.maxLength),
    v.transform(normalizeIdentifier),
    // v.email() rejects an apostrophe, as in o'neal@example.com.
    v.rfcEmail(formatEmailError),
    v.regex(TOP_LEVEL_DOMAIN_PATTERN, formatEmailError),
  ),
});

export function useSignInForm(): { control: Control<v.InferOutput<typeof signInSchema>>; submit: Action } {
  const navigation = useAppNavigation();
  const { requestCode } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(signInSchema),
    defaultValues: { email: '' },
  });

  const submit = useAction(
    handleSubmit(async ({ email }) => {
      await requestCode(email);
      navigation.navigate('VerifyCode', { email });
    }),
  );

  return { control, submit };
}
