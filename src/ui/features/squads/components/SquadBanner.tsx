import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SquadPreview } from '@domain/generated/api';
import { Column, HeroCard, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { FramedSquadAvatar } from './FramedSquadAvatar';

export function SquadBanner({ squad }: { squad: Omit<SquadPreview, 'id'> }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard sport={squad.sport} style={styles.banner}>
      <FramedSquadAvatar squad={squad} size={48} />
      <Column fill>
        <Text variant="cardTitle" color="onArtwork" numberOfLines={2}>
          {squad.name}
        </Text>
        <Text variant="secondaryStrong" color="onArtwork">
          {t('squads.memberCount', { count: squad.memberCount })}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
