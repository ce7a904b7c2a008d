import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setLeagueInterest } from '@data/leagues/mutations';
import { useLeagueInterest } from '@data/leagues/queries';
import { useSession } from '@data/session/contexts';
import {
  CardList,
  Column,
  HeroCard,
  IconTile,
  ListRow,
  QueryContent,
  Screen,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SwitchRow,
  TabHeader,
  Text,
} from '@ui/shared/components';
import {
  mdiBellRingOutline,
  mdiFormatListNumbered,
  mdiShieldHalfFull,
  mdiTournament,
} from '@ui/shared/generated/icons';
import { useOptimisticToggle } from '@ui/shared/hooks/useOptimisticToggle';
import { BracketArtwork } from '../components/BracketArtwork';

const FEATURES = [
  { key: 'fixtures', icon: mdiShieldHalfFull },
  { key: 'tables', icon: mdiFormatListNumbered },
  { key: 'playoffs', icon: mdiTournament },
] as const;

function NotifySwitch({ isInterested }: { isInterested: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const toggle = useOptimisticToggle(isInterested, value => setLeagueInterest(session, value));
  return (
    <CardList>
      <SwitchRow
        title={t('leagues.notify.title')}
        subtitle={t(toggle.value ? 'leagues.notify.on' : 'leagues.notify.off')}
        leading={<IconTile icon={mdiBellRingOutline} color="warning" />}
        value={toggle.value}
        onChange={toggle.setValue}
      />
    </CardList>
  );
}

export function LeaguesScreen(): ReactNode {
  const { t } = useTranslation();
  const interestQuery = useLeagueInterest();
  return (
    <Screen header={<TabHeader title={t('common.tabs.Leagues')} />}>
      <ScrollContent queries={[interestQuery]}>
        <HeroCard courtPlacement="none">
          <Column gap="lg">
            <Column gap="xs">
              <Text variant="label" color="onArtwork">
                {t('leagues.comingSoon')}
              </Text>
              <Text variant="screenTitle" color="onArtwork">
                {t('leagues.headline')}
              </Text>
            </Column>
            <BracketArtwork />
          </Column>
        </HeroCard>
        <QueryContent query={interestQuery} skeleton={<Skeleton rowCount={1} />} isCompact>
          {({ isInterested }) => <NotifySwitch isInterested={isInterested} />}
        </QueryContent>
        <SectionHeader title={t('leagues.featuresTitle')} />
        <CardList>
          {FEATURES.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`leagues.features.${key}.title`)}
              subtitle={t(`leagues.features.${key}.description`)}
              leading={<IconTile icon={icon} />}
            />
          ))}
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
