import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sport, Team } from '@domain/generated/api';
import { getSportConfig, type StatType } from '@domain/sports';
import { Column, Row, Text, Touchable } from '../components';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../theme';
import { TEAM_COLORS } from './teamColors';

interface StatButtonsProps {
  sport: Sport;
  /** The team of the player who gets the stat. */
  team: Team;
  /** By default, every stat of `sport`. */
  statTypes?: readonly StatType[];
  onSelect: (statKey: string) => void;
}

function isScoringStat(statType: StatType): boolean {
  return statType.points > 0 && !statType.creditsOpponent;
}

export function StatButtons({
  sport,
  team,
  statTypes = getSportConfig(sport).statTypes,
  onSelect,
}: StatButtonsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const otherStatTypes = statTypes.filter(statType => !isScoringStat(statType));
  return (
    <Column gap="md">
      <Row wrap gap="sm" align="stretch">
        {statTypes.filter(isScoringStat).map(({ key, label, points }) => (
          <Touchable
            key={key}
            role="button"
            label={label}
            onPress={() => onSelect(key)}
            style={[styles.button, styles.scoringButton, { backgroundColor: colors[TEAM_COLORS[team]] }]}
          >
            <Text variant="timer" color="onAccent">
              {t('games.addedPoints', { points })}
            </Text>
            <Text variant="secondaryStrong" color="onAccent" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
      {otherStatTypes.length > 0 && (
        <Row wrap gap="sm" align="stretch">
          {otherStatTypes.map(({ key, label, points, creditsOpponent }) => (
            <Touchable key={key} role="button" label={label} onPress={() => onSelect(key)} style={styles.button}>
              <Text variant="bodyStrong" align="center">
                {label}
              </Text>
              {creditsOpponent && (
                <Text variant="caption" color="textSecondary" align="center">
                  {t('games.toOtherTeam', { points })}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    minHeight: sizes.row,
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  scoringButton: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
