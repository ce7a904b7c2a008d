import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CardList,
  IconButton,
  QueryContent,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  Skeleton,
  TabHeader,
  Wordmark,
} from '@ui/shared/components';
import { GameRow } from '@ui/shared/games/GameRow';
import { RecordCard } from '@ui/shared/games/RecordCard';
import { mdiAccountSearchOutline, mdiPlay } from '@ui/shared/generated/icons';
import { ClipDraftList } from '@ui/shared/highlights/ClipDraftList';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { NotificationsButton } from '@ui/shared/notifications/NotificationsButton';
import { CancelledRunList } from '@ui/shared/runs/CancelledRunList';
import { NextRunCard } from '@ui/shared/runs/NextRunCard';
import { spacing } from '@ui/shared/theme';
import { DraftCard } from '../components/DraftCard';
import { FirstGamePrompt } from '../components/FirstGamePrompt';
import { LiveGameCard } from '../components/LiveGameCard';
import { SquadPrompt } from '../components/SquadPrompt';
import { useHome } from '../hooks/useHome';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { gamesQuery, liveGames, drafts, recentGames, record, queries } = useHome();

  const actions = (
    <Row style={{ marginRight: -spacing.sm }}>
      <IconButton
        icon={mdiAccountSearchOutline}
        label={t('home.findFriends')}
        onPress={() => navigation.navigate('Friends')}
      />
      <NotificationsButton />
    </Row>
  );

  function renderRecentGames(): ReactNode {
    if (recentGames.length === 0) {
      return <FirstGamePrompt isScoring={liveGames.some(game => game.isLocal)} />;
    }
    return (
      <>
        <SectionHeader
          title={t('home.recentGames')}
          action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('GameLog') }}
        />
        <CardList>
          {recentGames.map(game => (
            <GameRow key={game.id} game={game} />
          ))}
        </CardList>
      </>
    );
  }

  return (
    <Screen
      header={<TabHeader title={<Wordmark />} actions={actions} />}
      footer={<Button label={t('home.startGame')} icon={mdiPlay} onPress={() => navigation.navigate('StartGame')} />}
      offlineMessage={t('home.offline')}
    >
      <ScrollContent queries={queries}>
        {liveGames.map(game => (
          <LiveGameCard key={game.id} game={game} />
        ))}
        {Object.entries(drafts).map(([id, storedDraft]) => (
          <DraftCard key={id} {...storedDraft} />
        ))}
        <ClipDraftList />
        <CancelledRunList />
        <NextRunCard />
        {record && <RecordCard record={record} />}
        <QueryContent query={gamesQuery} skeleton={<Skeleton cardHeights={[76]} rowCount={5} />} isCompact>
          {renderRecentGames}
        </QueryContent>
        <SquadPrompt />
      </ScrollContent>
    </Screen>
  );
}
