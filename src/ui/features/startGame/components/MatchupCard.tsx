import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Draft } from '@domain/draft/draft';
import { TEAMS } from '@domain/games/score';
import type { Sport } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { Column, HeroCard, Row, Text } from '@ui/shared/components';
import { formatTeamNames, formatTeamSizes } from '@ui/shared/roster/draftText';

export function MatchupCard({ sport, draft }: { sport: Sport; draft: Draft }): ReactNode {
  const { t } = useTranslation();
  return (
    <HeroCard sport={sport}>
      <Column gap="sm">
        <Row wrap gap="sm" justify="space-between">
          <Text variant="cardTitle" color="onArtwork">
            {getSportConfig(sport).label}
          </Text>
          <Text variant="cardTitle" color="onArtwork">
            {formatTeamSizes(draft)}
          </Text>
        </Row>
        <Row gap="lg" align="flex-start">
          {TEAMS.map(team => (
            <Column key={team} accessible fill gap="xxs">
              <Text variant="label" color="onArtwork">
                {t(`common.teams.${team}`)}
              </Text>
              <Text variant="secondary" color="onArtwork" numberOfLines={2}>
                {formatTeamNames(draft, team)}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </HeroCard>
  );
}
