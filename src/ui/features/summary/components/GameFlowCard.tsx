import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Path } from 'react-native-svg';
import { calculateGameFlow } from '@domain/games/gameFlow';
import { TEAMS } from '@domain/games/score';
import type { StatEvent } from '@domain/generated/api';
import { Card, Column, Row, Text } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { useTheme } from '@ui/shared/theme';

const CHART_WIDTH = 326;
const CHART_HEIGHT = 68;
const MAX_BAR_WIDTH = 22;
const MAX_CORNER_RADIUS = 2.5;

/** A game that was logged from its final score has one event per team, and no flow. */
const MIN_SCORING_EVENT_COUNT = 3;

function MarginChart({ margins }: { margins: number[] }): ReactNode {
  const { colors } = useTheme();
  const highestMargin = Math.max(0, ...margins);
  const pointHeight = CHART_HEIGHT / (highestMargin - Math.min(0, ...margins));
  const baselineY = highestMargin * pointHeight;
  const slotWidth = CHART_WIDTH / margins.length;
  const barWidth = Math.min(slotWidth * 0.75, MAX_BAR_WIDTH);
  // Each bar is drawn inset by cornerRadius, and a stroke with round joins restores its size.
  const cornerRadius = Math.min(MAX_CORNER_RADIUS, barWidth / 3, pointHeight / 3);

  function buildBarsPath(sign: number): string {
    const barPaths = margins.map((margin, index) => {
      const x = (index + 0.5) * slotWidth - barWidth / 2 + cornerRadius;
      const y = baselineY - Math.max(margin, 0) * pointHeight + cornerRadius;
      const width = barWidth - 2 * cornerRadius;
      const height = Math.abs(margin) * pointHeight - 2 * cornerRadius;
      return Math.sign(margin) === sign ? `M${x} ${y}h${width}v${height}h${-width}z` : '';
    });
    return barPaths.join('');
  }

  return (
    <Svg width="100%" height={CHART_HEIGHT} viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`} preserveAspectRatio="none">
      <Line x1={0} x2={CHART_WIDTH} y1={baselineY} y2={baselineY} stroke={colors.border} />
      <Path
        d={buildBarsPath(1)}
        fill={colors.teamA}
        stroke={colors.teamA}
        strokeWidth={2 * cornerRadius}
        strokeLinejoin="round"
      />
      <Path
        d={buildBarsPath(-1)}
        fill={colors.teamB}
        stroke={colors.teamB}
        strokeWidth={2 * cornerRadius}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function GameFlowCard({ events }: { events: StatEvent[] }): ReactNode {
  const { t } = useTranslation();
  const { margins, biggestLead, leadChangeCount } = calculateGameFlow(events);
  if (!biggestLead || margins.length < MIN_SCORING_EVENT_COUNT) {
    return null;
  }
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" color="textSecondary">
          {t('summary.flow.title')}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('summary.flow.biggestLead', biggestLead)}
        </Text>
      </Row>
      <Row
        accessible
        role="img"
        aria-label={t('summary.flow.label', { count: leadChangeCount })}
        gap="sm"
        align="stretch"
      >
        {leadChangeCount > 0 && (
          <Column justify="space-between">
            {TEAMS.map(team => (
              <Text key={team} variant="label" color={TEAM_COLORS[team]}>
                {team}
              </Text>
            ))}
          </Column>
        )}
        <Column fill>
          <MarginChart margins={margins} />
        </Column>
      </Row>
    </Card>
  );
}
