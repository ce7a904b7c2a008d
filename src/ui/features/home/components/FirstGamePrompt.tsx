import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Column, HeroCard, StateView, Text } from '@ui/shared/components';
import { mdiScoreboardOutline } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { radius, spacing } from '@ui/shared/theme';

export function FirstGamePrompt({ isScoring }: { isScoring: boolean }): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  if (isScoring) {
    return (
      <StateView
        icon={mdiScoreboardOutline}
        title={t('home.empty.scoringTitle')}
        message={t('home.empty.scoringMessage')}
        isCompact={isNarrowLayout}
      />
    );
  }
  return (
    <Column align="center" justify="center" gap="sm" style={styles.prompt}>
      <HeroCard aria-hidden courtPlacement="center" style={[styles.artwork, isNarrowLayout && styles.narrowArtwork]}>
        <Text variant="summaryScore" color="onArtwork">
          0 – 0
        </Text>
      </HeroCard>
      <Text role="heading" variant="screenTitle" align="center">
        {t('home.empty.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('home.empty.message')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, paddingHorizontal: spacing.lg },
  artwork: {
    width: 240,
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radius.sheet,
  },
  narrowArtwork: { width: 200, height: 120, marginBottom: spacing.sm },
});
