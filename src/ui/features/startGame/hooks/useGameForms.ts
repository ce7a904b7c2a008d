import { useMemo } from 'react';
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import type { GameRules } from '@domain/games/score';
import { LIMITS } from '@domain/generated/catalog';
import { isIntegerInRange } from '@ui/shared/forms/schemas';
import { createPointsSchema } from '@ui/shared/games/pointsSchema';

const { maxTargetScore } = LIMITS.game;

const rulesSchema = v.object({
  targetScore: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => text === '' || isIntegerInRange(text, 1, maxTargetScore),
      () => t('startGame.options.invalidTargetScore', { max: maxTargetScore }),
    ),
    v.transform(text => (text === '' ? null : Number(text))),
  ),
  winByTwo: v.boolean(),
});

const scoreSchema = v.pipe(createPointsSchema(0), v.toNumber());

const resultSchema = v.object({
  scoreA: scoreSchema,
  scoreB: scoreSchema,
  startedAt: v.pipe(
    v.date(),
    v.check(
      date => date <= new Date(),
      () => t('startGame.options.futureDate'),
    ),
    v.transform(date => date.toISOString()),
  ),
});

type RulesValues = v.InferInput<typeof rulesSchema>;
type ResultValues = v.InferInput<typeof resultSchema>;

export type RulesForm = UseFormReturn<RulesValues, unknown, v.InferOutput<typeof rulesSchema>>;
export type ResultForm = UseFormReturn<ResultValues, unknown, v.InferOutput<typeof resultSchema>>;

/** Without `restoredValues`, a field follows the preselected rules, which can load late, until the user changes it. */
export function useRulesForm({ targetScore, winByTwo }: GameRules, restoredValues: RulesValues | undefined): RulesForm {
  return useForm({
    resolver: standardSchemaResolver(rulesSchema),
    values: restoredValues ?? { targetScore: String(targetScore ?? ''), winByTwo },
    resetOptions: { keepDirtyValues: true },
  });
}

export function useResultForm(startedAt: Date, restoredValues: ResultValues | undefined): ResultForm {
  return useForm({
    resolver: standardSchemaResolver(resultSchema),
    defaultValues: restoredValues ?? { scoreA: '', scoreB: '', startedAt },
  });
}

/** The result keeps its identity until a field changes. */
export function useFormValues(
  rulesForm: RulesForm,
  resultForm: ResultForm,
): { rules: RulesValues; result: ResultValues } {
  const [targetScore, winByTwo] = useWatch({ control: rulesForm.control, name: ['targetScore', 'winByTwo'] });
  const [scoreA, scoreB, startedAt] = useWatch({
    control: resultForm.control,
    name: ['scoreA', 'scoreB', 'startedAt'],
  });
  return useMemo(
    () => ({ rules: { targetScore, winByTwo }, result: { scoreA, scoreB, startedAt } }),
    [targetScore, winByTwo, scoreA, scoreB, startedAt],
  );
}
