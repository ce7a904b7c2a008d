import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import { getSportConfig } from '@domain/sports';
import { CardList, Column, Icon, SwitchRow, Text, TextField } from '@ui/shared/components';
import { TargetScoreChips } from '@ui/shared/games/TargetScoreChips';
import { mdiFlagCheckered, mdiTrophyOutline } from '@ui/shared/generated/icons';
import type { RulesForm } from '../hooks/useGameForms';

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
        icon={mdiFlagCheckered}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <TargetScoreChips
        sport={sport}
        targetScore={hasTarget ? Number(targetField.value) : null}
        onSelect={targetScore => targetField.onChange(String(targetScore ?? ''))}
      />
      {hasTarget && (
        <CardList>
          <SwitchRow
            title={t('startGame.options.winByTwo')}
            leading={<Icon path={mdiTrophyOutline} color="textSecondary" />}
            value={winByTwoField.value}
            onChange={winByTwoField.onChange}
          />
        </CardList>
      )}
      <Text variant="secondary" color="textSecondary">
        {hasTarget ? t('startGame.options.stopwatch') : t('startGame.options.countdown', { timerMinutes })}
      </Text>
    </Column>
  );
}
