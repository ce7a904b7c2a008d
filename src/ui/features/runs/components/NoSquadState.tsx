import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Column, StateView, TextButton } from '@ui/shared/components';
import { mdiAccountGroupOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';

export function NoSquadState(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column justify="center" style={styles.container}>
      <View style={styles.state}>
        <StateView
          icon={mdiAccountGroupOutline}
          title={t('runs.empty.noSquad.title')}
          message={t('runs.empty.noSquad.message')}
          action={{ label: t('runs.empty.noSquad.create'), onPress: () => navigation.navigate('SquadEditor') }}
        />
      </View>
      <TextButton label={t('runs.empty.noSquad.join')} onPress={() => navigation.navigate('JoinSquad')} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 }, state: { marginBottom: -spacing.lg } });
