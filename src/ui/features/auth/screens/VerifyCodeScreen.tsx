import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@domain/generated/catalog';
import { Button, Column, Field, Row, Screen, ScreenHeader, ScrollContent, Text, Wordmark } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { CodeInput } from '../components/CodeInput';
import { CourtBackground } from '../components/CourtBackground';
import { ResendButton } from '../components/ResendButton';
import { useCodeForm } from '../hooks/useCodeForm';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const { code, errorMessage, changeCode, submit } = useCodeForm(email);
  return (
    <Screen
      background={<CourtBackground height={260} />}
      header={<ScreenHeader title={<Wordmark />} />}
      offlineMessage={null}
      footer={<Button label={t('auth.code.submit')} onPress={() => submit.run(code)} isPending={submit.isPending} />}
    >
      <ScrollContent gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="screenTitle">
            {t('auth.code.title')}
          </Text>
          <Column>
            <Text>{t('auth.code.sentTo')}</Text>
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
            <ResendButton email={email} onResent={() => changeCode('')} />
          </Row>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
