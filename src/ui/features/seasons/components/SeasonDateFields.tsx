import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateEndDate, parseCalendarDate, toCalendarDate } from '@domain/seasons';
import { Chip, ChipRow, Column, DateTimeField } from '@ui/shared/components';
import type { SeasonControl } from '../hooks/useSeasonForm';

const PRESET_WEEK_COUNTS = [4, 8, 12, 26];

export function SeasonDateFields({ control, hint }: { control: SeasonControl; hint: string }): ReactNode {
  const { t } = useTranslation();
  const { field: startsOn } = useController({ control, name: 'startsOn', rules: { deps: 'endsOn' } });
  const { field: endsOn, fieldState: endsOnState } = useController({ control, name: 'endsOn' });
  const selectedWeekCount = PRESET_WEEK_COUNTS.find(
    weekCount => calculateEndDate(startsOn.value, weekCount) === endsOn.value,
  );

  /** A season of a preset length keeps that length. */
  function setStartDate(calendarDate: string): void {
    startsOn.onChange(calendarDate);
    if (selectedWeekCount) {
      endsOn.onChange(calculateEndDate(calendarDate, selectedWeekCount));
    }
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('seasons.editor.startsOn.label')}
        hint={hint}
        value={parseCalendarDate(startsOn.value)}
        onChange={date => setStartDate(toCalendarDate(date))}
      />
      <Column gap="xs">
        <DateTimeField
          mode="date"
          label={t('seasons.editor.endsOn.label')}
          error={endsOnState.error?.message}
          value={parseCalendarDate(endsOn.value)}
          onChange={date => endsOn.onChange(toCalendarDate(date))}
        />
        <ChipRow>
          {PRESET_WEEK_COUNTS.map(weekCount => (
            <Chip
              key={weekCount}
              label={t('seasons.editor.weekCount', { count: weekCount })}
              isSelected={weekCount === selectedWeekCount}
              onPress={() => endsOn.onChange(calculateEndDate(startsOn.value, weekCount))}
            />
          ))}
        </ChipRow>
      </Column>
    </>
  );
}
