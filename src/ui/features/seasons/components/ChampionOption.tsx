import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Standing } from '@domain/generated/api';
import { Avatar, Column, Icon, Text, Touchable } from '@ui/shared/components';
import { mdiCrownCircle, mdiRadioboxBlank } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { describeRecord } from '@ui/shared/stats/recordText';
import { createThemedStyles, getTint, spacing } from '@ui/shared/theme';
import { formatStandingRecord, getStandingName } from '../seasonText';

interface ChampionOptionProps {
  standing: Standing;
  isSelected: boolean;
  onSelect: () => void;
}

export function ChampionOption({ standing, isSelected, onSelect }: ChampionOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const name = getStandingName(standing);
  return (
    <Touchable
      role="radio"
      label={t('seasons.end.option', { name, rank: standing.rank, record: describeRecord(standing) })}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Text variant="tableCell" color="textSecondary" align="center" style={styles.rank}>
        {standing.rank}
      </Text>
      {!hasLargeText && <Avatar name={name} url={standing.user?.avatarUrl} />}
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatStandingRecord(standing)}
        </Text>
      </Column>
      <Icon
        path={isSelected ? mdiCrownCircle : mdiRadioboxBlank}
        size={28}
        color={isSelected ? 'warning' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  selected: { backgroundColor: getTint(colors.gold) },
  rank: { minWidth: 18 },
}));
