import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { Column, SectionHeader } from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ClipDraftList } from './ClipDraftList';
import { HighlightPreview } from './HighlightPreview';
import { usePlan } from './usePlan';

export function HighlightReel({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isPro } = usePlan();
  const isOwnReel = useSession().userId === userId;
  const source = { type: 'reel', userId } as const;

  function openFilmRoom(): void {
    if (isPro) {
      navigation.navigate('FilmRoom');
    } else {
      navigation.navigate('Paywall', { reason: 'filmRoom' });
    }
  }

  return (
    <Column gap="md">
      <SectionHeader
        title={t('highlights.reel.title')}
        action={isOwnReel ? { label: t('highlights.filmRoom.title'), onPress: openFilmRoom } : undefined}
      />
      <ClipDraftList source={source} />
      <HighlightPreview source={source} />
    </Column>
  );
}
