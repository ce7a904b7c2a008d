import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { GameRules } from '@domain/games/score';
import { LIMITS } from '@domain/generated/catalog';

const { maxTargetScore, maxTeamEventPoints } = LIMITS.game;

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

const rulesSchema = z.object({
  targetScore: z
    .string()
    .trim()
    .refine(text => text === '' || isIntegerInRange(text, 1, maxTargetScore), {
      error: () => t('startGame.options.invalidTargetScore', { max: maxTargetScore }),
    })
    .transform(text => (text === '' ? null : Number(text))),
  winByTwo: z.boolean(),
});

const scoreSchema = z
  .string()
  .trim()
  .refine(text => isIntegerInRange(text, 0, maxTeamEventPoints), {
    error: () => t('startGame.options.invalidScore', { max: maxTeamEventPoints }),
  })
  .transform(Number);

const resultSchema = z.object({
  scoreA: scoreSchema,
  scoreB: scoreSchema,
  startedAt: z
    .date()
    .refine(date => date <= new Date(), { error: () => t('startGame.options.futureDate') })
    .transform(date => date.toISOString()),
});

export type RulesForm = UseFormReturn<z.input<typeof rulesSchema>, unknown, z.output<typeof rulesSchema>>;
export type ResultForm = UseFormReturn<z.input<typeof resultSchema>, unknown, z.output<typeof resultSchema>>;

/** A field follows the preselected rules, which can load late, until the user changes it. */
export function useRulesForm({ targetScore, winByTwo }: GameRules): RulesForm {
  return useForm({
    resolver: zodResolver(rulesSchema),
    values: { targetScore: String(targetScore ?? ''), winByTwo },
    resetOptions: { keepDirtyValues: true },
  });
}

export function useResultForm(startedAt: Date): ResultForm {
  return useForm({ resolver: zodResolver(resultSchema), defaultValues: { scoreA: '', scoreB: '', startedAt } });
}
