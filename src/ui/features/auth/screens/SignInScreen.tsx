import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { CourtLines } from '@ui/shared/artwork/CourtLines';
import { Gradient } from '@ui/shared/artwork/Gradient';
import { Button, Column, Screen, ScrollContent, Text, TextField, Wordmark } from '@ui/shared/components';
import { mdiEmailOutline } from '@ui/shared/generated/icons';
import { useTheme } from '@ui/shared/theme';
import { useSignInForm } from '../hooks/useSignInForm';

function CourtBackground(): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <View style={styles.background}>
      <Gradient
        color={colors.brand}
        direction="vertical"
        startOpacity={colorScheme === 'dark' ? 0.85 : 0.5}
        endOpacity={0.2}
      />
      <CourtLines sport="basketball" placement="halfCourt" color="text" />
      <Gradient color={colors.background} direction="vertical" startOpacity={0} endOpacity={1} />
    </View>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useSignInForm();
  return (
    <Screen
      background={<CourtBackground />}
      offlineMessage={null}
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

const styles = StyleSheet.create({ background: { position: 'absolute', top: 0, left: 0, right: 0, height: '68%' } });
