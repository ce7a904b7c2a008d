import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createDraft } from '@domain/draft/draft';
import { TEAMS } from '@domain/games/score';
import type { Game, Team } from '@domain/generated/api';
import { Card, Column, Icon, Row, Text, Touchable } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { mdiChevronRight } from '@ui/shared/generated/icons';
import { formatTeamNames } from '@ui/shared/roster/draftText';
import { getTint, useTheme } from '@ui/shared/theme';

/** Asks which team plays again after the tied `game`. */
export function StayingTeamPicker({ game, onSelect }: { game: Game; onSelect: (team: Team) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const draft = createDraft(game.players);
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          {t('startGame.nextGame.tieTitle')}
        </Text>
        <Text color="textSecondary">
          {t('startGame.nextGame.tieMessage', { scoreA: game.scoreA, scoreB: game.scoreB })}
        </Text>
      </Column>
      {TEAMS.map(team => {
        const color = TEAM_COLORS[team];
        const title = t('startGame.nextGame.teamStays', { team });
        const names = formatTeamNames(draft, team);
        return (
          <Touchable key={team} role="button" label={`${title}, ${names}`} onPress={() => onSelect(team)}>
            <Card style={{ borderColor: colors[color], backgroundColor: getTint(colors[color]) }}>
              <Row gap="md">
                <Column fill gap="xs">
                  <Text variant="cardTitle" color={color}>
                    {title}
                  </Text>
                  <Text>{names}</Text>
                </Column>
                <Icon path={mdiChevronRight} size={28} color={color} />
              </Row>
            </Card>
          </Touchable>
        );
      })}
    </>
  );
}
