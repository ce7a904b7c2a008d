import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Game } from '@domain/generated/api';
import { Column, ScrollInset } from '@ui/shared/components';
import { RejectedGameNotice } from '@ui/shared/games/RejectedGameNotice';
import { spacing } from '@ui/shared/theme';
import type { ScoreboardControls } from '../hooks/useScoreboard';
import { PlayerQueueRow } from './PlayerQueueRow';
import { RecentPlays } from './RecentPlays';
import { Rosters } from './Rosters';
import { ScorekeeperNotice } from './ScorekeeperNotice';

interface ScoreboardBodyProps {
  game: Game;
  controls?: ScoreboardControls;
  header: ReactNode;
}

/** The part of the scoreboard that scrolls. */
export function ScoreboardBody({ game, controls, header }: ScoreboardBodyProps): ReactNode {
  return (
    <ScrollView style={styles.body} contentContainerStyle={styles.container}>
      {header}
      <Column gap="md" style={styles.content}>
        {controls ? <RejectedGameNotice gameId={game.id} /> : <ScorekeeperNotice game={game} />}
        <Rosters game={game} controls={controls} />
        {controls && <PlayerQueueRow players={game.players} />}
        <RecentPlays game={game} />
      </Column>
      <ScrollInset />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: spacing.xs },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
});
