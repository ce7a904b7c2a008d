import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { useCareer } from '@data/stats/queries';
import type { Sport } from '@domain/generated/api';
import { Column, QueryContent, SectionHeader, Skeleton, SportChips, StateView } from '@ui/shared/components';
import { mdiChartLine } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { CareerSplitCard } from './CareerSplitCard';

function EmptyCareer({ isOwnProfile }: { isOwnProfile: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const startGame = { label: t('profile.career.startGame'), onPress: () => navigation.navigate('StartGame') };
  return (
    <StateView
      isCompact
      icon={mdiChartLine}
      title={t(isOwnProfile ? 'profile.career.emptyTitle' : 'profile.career.playerEmptyTitle')}
      message={t(isOwnProfile ? 'profile.career.emptyMessage' : 'profile.career.playerEmptyMessage')}
      action={isOwnProfile ? { ...startGame, variant: 'primary' } : undefined}
    />
  );
}

export function CareerSection({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwnProfile = useSession().userId === userId;
  const career = useCareer(userId);
  const [selectedSport, setSelectedSport] = useState<Sport>();

  function openGameLog(): void {
    navigation.push('GameLog', isOwnProfile ? undefined : { userId });
  }

  return (
    <>
      <SectionHeader
        title={t('profile.career.title')}
        action={{ label: t('profile.career.gameLog'), onPress: openGameLog }}
      />
      <QueryContent query={career} skeleton={<Skeleton cardHeights={[40, 180]} />} isCompact>
        {({ splits }) => {
          const split = splits.find(({ sport }) => sport === selectedSport) ?? splits[0];
          return split ? (
            <Column gap="sm">
              <SportChips
                sports={splits.map(({ sport }) => sport)}
                selectedSport={split.sport}
                onSelect={setSelectedSport}
              />
              <CareerSplitCard split={split} />
            </Column>
          ) : (
            <EmptyCareer isOwnProfile={isOwnProfile} />
          );
        }}
      </QueryContent>
    </>
  );
}
