import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEAMS } from '@domain/games/score';
import { Column, DateTimeField, Row, TextField } from '@ui/shared/components';
import { TEAM_COLORS } from '@ui/shared/games/teamColors';
import { typography, useTheme } from '@ui/shared/theme';
import type { ResultForm } from '../hooks/useGameForms';

export function ResultFields({ form: { control } }: { form: ResultForm }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name: 'startedAt' });
  const { fontFamily, fontSize } = typography.statLarge;
  return (
    <>
      <Row gap="md" align="flex-start">
        {TEAMS.map(team => (
          <Column key={team} fill>
            <TextField
              control={control}
              name={`score${team}`}
              label={t('startGame.options.score', { team })}
              placeholder={t('common.noValue')}
              inputMode="numeric"
              returnKeyType="done"
              style={{ fontFamily, fontSize, color: colors[TEAM_COLORS[team]], textAlign: 'center' }}
            />
          </Column>
        ))}
      </Row>
      <DateTimeField
        mode="date"
        label={t('startGame.options.date')}
        value={field.value}
        maximumDate={new Date()}
        onChange={field.onChange}
      />
      <DateTimeField
        mode="time"
        label={t('startGame.options.time')}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </>
  );
}
