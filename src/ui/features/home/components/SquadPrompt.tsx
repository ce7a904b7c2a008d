import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedInvites, useSquads } from '@data/squads/queries';
import { CardList, IconTile, ListRow } from '@ui/shared/components';
import { mdiAccountGroupOutline, mdiEmailOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

function SquadsLink({ icon, title, subtitle }: { icon: string; title: string; subtitle: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <CardList>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} size={40} />}
        hasChevron
        onPress={() => navigation.navigate('Tabs', { screen: 'Squads' })}
      />
    </CardList>
  );
}

/** Renders nothing for a user who has a squad and no invite. */
export function SquadPrompt(): ReactNode {
  const { t } = useTranslation();
  const hasNoSquad = useSquads().data?.length === 0;
  const [newestInvite, ...otherInvites] = useReceivedInvites().data ?? [];
  if (newestInvite) {
    return (
      <SquadsLink
        icon={mdiEmailOutline}
        title={t('home.squadPrompt.inviteTitle', { squadName: newestInvite.squad.name })}
        subtitle={t('home.squadPrompt.inviteSubtitle', {
          name: newestInvite.inviter.displayName,
          count: otherInvites.length,
        })}
      />
    );
  }
  return (
    hasNoSquad && (
      <SquadsLink
        icon={mdiAccountGroupOutline}
        title={t('home.squadPrompt.title')}
        subtitle={t('home.squadPrompt.subtitle')}
      />
    )
  );
}
