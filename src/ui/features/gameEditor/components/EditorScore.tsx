import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Game } from '@domain/generated/api';
import { Column, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

export function EditorScore({ game: { scoreA, scoreB } }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="heading"
      aria-label={t('gameEditor.score', { scoreA, scoreB })}
      aria-live="polite"
      gap="md"
      style={styles.score}
    >
      <Column fill>
        <Text variant="label" color="teamA" align="right">
          {t('common.teams.A')}
        </Text>
      </Column>
      <Text variant="timer" color="teamA">
        {scoreA}
      </Text>
      <Text variant="stat" color="textSecondary">
        –
      </Text>
      <Text variant="timer" color="teamB">
        {scoreB}
      </Text>
      <Column fill>
        <Text variant="label" color="teamB">
          {t('common.teams.B')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ score: { paddingHorizontal: spacing.gutter } });
