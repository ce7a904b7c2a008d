import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Screen, ScrollContent, Text, TextField, Wordmark } from '@ui/shared/components';
import { mdiEmailOutline } from '@ui/shared/generated/icons';
import { CourtBackground } from '../components/CourtBackground';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useSignInForm();
  return (
    <Screen
      background={<CourtBackground height="68%" />}
      offlineMessage={null}
      hasFixedContent
      footer={
        <Column gap="md">
          <TextField
            control={control}
            name="email"
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            icon={mdiEmailOutline}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={() => submit.run()}
          />
          <Button label={t('auth.requestCode')} onPress={submit.run} isPending={submit.isPending} />
          <Text variant="secondary" color="textSecondary" align="center">
            {t('auth.noPassword')}
          </Text>
        </Column>
      }
    >
      <ScrollContent>
        <Column fill justify="flex-end">
          <Wordmark variant="wordmarkLarge" />
          <Text variant="lead">{t('auth.headline')}</Text>
          <Text variant="lead" color="textSecondary">
            {t('auth.tagline')}
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
