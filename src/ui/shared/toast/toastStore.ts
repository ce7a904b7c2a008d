import { t } from 'i18next';
import { create } from 'zustand';
import { isRejection, RequestError } from '@data/api/errors';
import { formatError } from '../format/errors';

export interface Toast {
  tone: 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function showSuccessToast(message: string): void {
  showToast({ tone: 'success', message });
}

/** Offers Retry unless the server rejected the request itself. */
export function showErrorToast(error: unknown, retry?: () => void): void {
  const action = retry && !isRejection(error) ? { label: t('common.retry'), onPress: retry } : undefined;
  showToast({ tone: 'error', message: formatError(error), action });
}

/** A request with `retry` stays in an offline queue. Its usual "Try again" would make the user enter the item twice. */
export function showBackgroundErrorToast(error: unknown, retry?: () => void): void {
  if (retry && error instanceof RequestError) {
    showToast({
      tone: 'error',
      message: t('common.states.syncFailed'),
      action: { label: t('common.retry'), onPress: retry },
    });
  } else {
    showErrorToast(error, retry);
  }
}
