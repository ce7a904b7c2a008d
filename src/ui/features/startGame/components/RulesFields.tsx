import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { CardList, Chip, ChipRow, Column, SwitchRow, TextField } from '@ui/shared/components';
import { mdiFlagCheckered } from '@ui/shared/generated/icons';
import type { RulesForm } from '../hooks/useGameForms';

const COMMON_TARGET_SCORES: Record<Sport, string[]> = {
  basketball: ['7', '11', '15', '21'],
  soccer: ['2', '3', '5', '10'],
  volleyball: ['15', '21', '25'],
  pickleball: ['11', '15', '21'],
  football: ['21', '28', '35'],
  ultimate: ['5', '7', '11', '15'],
};

export function RulesFields({ sport, form: { control } }: { sport: Sport; form: RulesForm }): ReactNode {
  const { t } = useTranslation();
  const targetField = useController({ control, name: 'targetScore' }).field;
  const winByTwoField = useController({ control, name: 'winByTwo' }).field;
  const hasTarget = targetField.value.trim() !== '';
  const { timerMinutes } = getSportConfig(sport);
  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="targetScore"
        label={t('startGame.options.targetScore')}
        placeholder={t('startGame.options.noTargetScore')}
        hint={hasTarget ? t('startGame.options.targetHint') : t('startGame.options.timerHint', { timerMinutes })}
        icon={mdiFlagCheckered}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <ChipRow>
        {['', ...COMMON_TARGET_SCORES[sport]].map(value => (
          <Chip
            key={value}
            label={value || t('startGame.options.noTargetScore')}
            isSelected={value === targetField.value}
            onPress={() => targetField.onChange(value)}
          />
        ))}
      </ChipRow>
      {hasTarget && (
        <CardList>
          <SwitchRow
            title={t('startGame.options.winByTwo')}
            value={winByTwoField.value}
            onChange={winByTwoField.onChange}
          />
        </CardList>
      )}
    </Column>
  );
}
