import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import { Chip, ChipRow } from '../components';

const COMMON_TARGET_SCORES: Record<Sport, number[]> = {
  basketball: [7, 11, 15, 21],
  soccer: [2, 3, 5, 10],
  volleyball: [15, 21, 25],
  pickleball: [11, 15, 21],
  football: [21, 28, 35],
  ultimate: [5, 7, 11, 15],
};

interface TargetScoreChipsProps {
  sport: Sport;
  targetScore: number | null;
  onSelect: (targetScore: number | null) => void;
}

export function TargetScoreChips({ sport, targetScore, onSelect }: TargetScoreChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[null, ...COMMON_TARGET_SCORES[sport]].map(option => (
        <Chip
          key={option}
          label={option === null ? t('startGame.options.noTargetChip') : String(option)}
          isSelected={option === targetScore}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
