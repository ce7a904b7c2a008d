import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { InvitePreview } from '@domain/generated/api';
import { HeroCard, Text } from '@ui/shared/components';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing } from '@ui/shared/theme';
import { FramedSquadAvatar } from './FramedSquadAvatar';

export function InvitePreviewCard({ squad }: { squad: InvitePreview }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  return (
    <HeroCard
      accessible
      aria-live="polite"
      sport={squad.sport}
      courtPlacement="center"
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      <FramedSquadAvatar squad={squad} size={isNarrow ? 56 : 80} />
      <Text variant="label" color="onArtwork" align="center" style={styles.label}>
        {t(squad.isMember ? 'squads.join.alreadyMember' : 'squads.join.invited')}
      </Text>
      <Text variant={isNarrow ? 'cardTitle' : 'screenTitle'} color="onArtwork" align="center">
        {squad.name}
      </Text>
      <Text color="onArtwork">{t('squads.memberCount', { count: squad.memberCount })}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  narrowCard: { paddingVertical: spacing.lg },
  label: { marginTop: spacing.lg },
});
