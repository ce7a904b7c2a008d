import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getOpposingTeam } from '@domain/games/score';
import type { Sport, Team } from '@domain/generated/api';
import { getSportConfig, type StatType } from '@domain/sports';
import { Column, Row, Text, Touchable } from '../components';
import { useHasLargeText } from '../hooks/useHasLargeText';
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

/** Three columns, or two for four children and with large text. A cell widens when its label needs more room. */
function ButtonGrid({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const cellStyle = hasLargeText || Children.count(children) === 4 ? styles.halfCell : styles.thirdCell;
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
    </Row>
  );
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
      <ButtonGrid>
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
      </ButtonGrid>
      {otherStatTypes.length > 0 && (
        <ButtonGrid>
          {otherStatTypes.map(({ key, label, points, creditsOpponent }) => (
            <Touchable key={key} role="button" label={label} onPress={() => onSelect(key)} style={styles.button}>
              <Text variant="bodyStrong" align="center">
                {label}
              </Text>
              {creditsOpponent && (
                <Text variant="caption" color="textSecondary" align="center">
                  {t('games.pointsForTeam', { points, team: t(`common.teams.${getOpposingTeam(team)}`) })}
                </Text>
              )}
            </Touchable>
          ))}
        </ButtonGrid>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { margin: -spacing.xs },
  thirdCell: { minWidth: '33.3%', flexGrow: 1, padding: spacing.xs },
  halfCell: { minWidth: '49.9%', flexGrow: 1, padding: spacing.xs },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: sizes.row,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  scoringButton: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
