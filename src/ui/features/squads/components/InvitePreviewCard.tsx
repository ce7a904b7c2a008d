import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { InvitePreview } from '@domain/generated/api';
import { HeroCard, Text } from '@ui/shared/components';
import { SquadAvatar } from '@ui/shared/squads/SquadAvatar';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';

export function InvitePreviewCard({ squad }: { squad: InvitePreview }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HeroCard accessible aria-live="polite" sport={squad.sport} courtPlacement="center" style={styles.card}>
      <View style={styles.avatarFrame}>
        <SquadAvatar squad={squad} size={80} />
      </View>
      <Text variant="label" color="onArtwork" align="center">
        {t(squad.isMember ? 'squads.join.alreadyMember' : 'squads.join.invited')}
      </Text>
      <Text variant="screenTitle" color="onArtwork" align="center">
        {squad.name}
      </Text>
      <Text color="onArtwork">{t('squads.memberCount', { count: squad.memberCount })}</Text>
    </HeroCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  avatarFrame: {
    marginBottom: spacing.lg,
    padding: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.onArtwork,
  },
}));
