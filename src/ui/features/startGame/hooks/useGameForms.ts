import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import type { GameRules } from '@domain/games/score';
import { LIMITS } from '@domain/generated/catalog';

const { maxTargetScore, maxTeamEventPoints } = LIMITS.game;

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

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

const scoreSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    text => isIntegerInRange(text, 0, maxTeamEventPoints),
    () => t('startGame.options.invalidScore', { max: maxTeamEventPoints }),
  ),
  v.toNumber(),
);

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

export type RulesForm = UseFormReturn<v.InferInput<typeof rulesSchema>, unknown, v.InferOutput<typeof rulesSchema>>;
export type ResultForm = UseFormReturn<v.InferInput<typeof resultSchema>, unknown, v.InferOutput<typeof resultSchema>>;

/** A field follows the preselected rules, which can load late, until the user changes it. */
export function useRulesForm({ targetScore, winByTwo }: GameRules): RulesForm {
  return useForm({
    resolver: standardSchemaResolver(rulesSchema),
    values: { targetScore: String(targetScore ?? ''), winByTwo },
    resetOptions: { keepDirtyValues: true },
  });
}

export function useResultForm(startedAt: Date): ResultForm {
  return useForm({
    resolver: standardSchemaResolver(resultSchema),
    defaultValues: { scoreA: '', scoreB: '', startedAt },
  });
}
