import { useTranslation } from 'react-i18next';
import { useUsedHighlightCount } from '@data/highlights/queries';
import type { Plan } from '@domain/plans';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { showToast } from '../toast/toastStore';
import { usePlan } from './usePlan';

interface HighlightLimit {
  plan: Plan;
  usedCount: number;
  isLimitReached: boolean;
  /** Opens the paywall for a free user, and shows a toast to a Pro user. */
  showLimitNotice: () => void;
}

export function useHighlightLimit(gameId: string): HighlightLimit {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const plan = usePlan();
  const usedCount = useUsedHighlightCount(gameId);

  function showLimitNotice(): void {
    if (plan.isPro) {
      showToast({ tone: 'error', message: t('highlights.limitReached', { count: plan.maxHighlightsPerGame }) });
    } else {
      navigation.navigate('Paywall', { reason: 'highlightLimit' });
    }
  }

  return { plan, usedCount, isLimitReached: usedCount >= plan.maxHighlightsPerGame, showLimitNotice };
}
