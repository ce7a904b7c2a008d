import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedInvites, useSquads } from '@data/squads/queries';
import { CardList, IconTile, ListRow } from '@ui/shared/components';
import { mdiAccountGroupOutline, mdiEmailOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Leads to the Squads tab. Renders nothing for a user who has a squad and no invite. */
export function SquadPrompt(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasNoSquad = useSquads().data?.length === 0;
  const inviteCount = useReceivedInvites().data?.length ?? 0;
  const isInvited = inviteCount > 0;
  if (!isInvited && !hasNoSquad) {
    return null;
  }
  return (
    <CardList>
      <ListRow
        title={isInvited ? t('home.squadPrompt.inviteTitle', { count: inviteCount }) : t('home.squadPrompt.title')}
        subtitle={t(isInvited ? 'home.squadPrompt.inviteSubtitle' : 'home.squadPrompt.subtitle')}
        leading={<IconTile icon={isInvited ? mdiEmailOutline : mdiAccountGroupOutline} size={40} />}
        hasChevron
        onPress={() => navigation.navigate('Tabs', { screen: 'Squads' })}
      />
    </CardList>
  );
}
