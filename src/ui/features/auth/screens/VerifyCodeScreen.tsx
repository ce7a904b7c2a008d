import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/generated/catalog';
import {
  Button,
  Column,
  Field,
  Row,
  Screen,
  ScreenHeader,
  ScrollContent,
  Text,
  TextButton,
} from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { CodeInput } from '../components/CodeInput';
import { useCodeForm } from '../hooks/useCodeForm';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const { code, errorMessage, changeCode, submit, resend } = useCodeForm(email);
  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage={null}
      footer={<Button label={t('auth.code.submit')} onPress={() => submit.run(code)} isPending={submit.isPending} />}
    >
      <ScrollContent gap="xl">
        <Column gap="sm">
          <Text role="heading" variant="screenTitle">
            {t('auth.code.title')}
          </Text>
          <Column>
            <Text color="textSecondary">{t('auth.code.sentTo')}</Text>
            <Text variant="bodyStrong">{email}</Text>
          </Column>
        </Column>
        <Column>
          <Field
            label={t('auth.code.label')}
            hint={t('auth.code.hint', { minutes: LIMITS.signIn.codeLifetimeMinutes })}
            error={errorMessage}
          >
            <CodeInput
              label={t('auth.code.label')}
              code={code}
              isInvalid={errorMessage !== undefined}
              onChange={changeCode}
            />
          </Field>
          <Row>
            <TextButton label={t('auth.code.resend')} onPress={resend.run} isDisabled={resend.isPending} />
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
