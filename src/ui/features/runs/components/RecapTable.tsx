import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { RunRecapPlayer } from '@domain/generated/api';
import { Avatar, Row, Text, Touchable } from '@ui/shared/components';
import { formatRecord } from '@ui/shared/format/stats';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { describeRecord } from '@ui/shared/stats/recordText';
import { getTint, spacing, useTheme } from '@ui/shared/theme';
import { getRecapPlayerName } from '../runText';

const CELL_WIDTH = 36;

function useCellStyle(): { minWidth: number } {
  return { minWidth: CELL_WIDTH * useWindowDimensions().fontScale };
}

/** Opens the profile of a user. A guest has none. */
export function RecapPlayerLink({
  player: { user },
  label,
  children,
}: PropsWithChildren<{ player: RunRecapPlayer; label: string }>): ReactNode {
  const navigation = useAppNavigation();
  return user ? (
    <Touchable role="button" label={label} onPress={() => navigation.push('PlayerProfile', { userId: user.id })}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {children}
    </View>
  );
}

export function RecapTableHeader(): ReactNode {
  const { t } = useTranslation();
  const cellStyle = useCellStyle();
  return (
    <Row aria-hidden style={styles.row}>
      <Text variant="label" color="textSecondary" style={styles.name}>
        {t('runs.recap.columns.player')}
      </Text>
      <Text variant="label" color="textSecondary" align="right" style={cellStyle}>
        {t('runs.recap.columns.record')}
      </Text>
      <Text variant="label" color="textSecondary" align="right" style={cellStyle}>
        {t('runs.recap.columns.points')}
      </Text>
    </Row>
  );
}

export function RecapTableRow({ player }: { player: RunRecapPlayer }): ReactNode {
  const { t } = useTranslation();
  const cellStyle = useCellStyle();
  const { colors } = useTheme();
  const { userId } = useSession();
  const hasLargeText = useHasLargeText();
  const name = getRecapPlayerName(player);
  const labelParts = [name, describeRecord(player), t('runs.recap.pointCount', { count: player.points })];
  return (
    <RecapPlayerLink player={player} label={labelParts.join(', ')}>
      <Row style={[styles.row, player.user?.id === userId && { backgroundColor: getTint(colors.primary) }]}>
        {!hasLargeText && <Avatar name={name} url={player.user?.avatarUrl} size={28} />}
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="tableCellStrong" align="right" style={cellStyle}>
          {formatRecord(player)}
        </Text>
        <Text variant="tableCell" color="textSecondary" align="right" style={cellStyle}>
          {player.points}
        </Text>
      </Row>
    </RecapPlayerLink>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + spacing.xxs },
  name: { flex: 1, minWidth: 0 },
});
