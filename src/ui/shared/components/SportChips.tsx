import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { getSportIcon } from '../artwork/sportIcons';
import { Chip, ChipRow } from './Chip';

interface SportChipsProps {
  sports: readonly Sport[];
  selectedSport: Sport | null;
  onSelect: (sport: Sport) => void;
  /** Adds an All chip, which is selected while `selectedSport` is null. */
  onSelectAll?: () => void;
}

export function SportChips({ sports, selectedSport, onSelect, onSelectAll }: SportChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {onSelectAll && <Chip label={t('common.all')} isSelected={selectedSport === null} onPress={onSelectAll} />}
      {sports.map(sport => (
        <Chip
          key={sport}
          label={getSportConfig(sport).label}
          icon={getSportIcon(sport)}
          isSelected={sport === selectedSport}
          onPress={() => onSelect(sport)}
        />
      ))}
    </ChipRow>
  );
}
