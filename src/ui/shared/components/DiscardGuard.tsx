import { useState, type ReactNode } from 'react';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  title?: string;
  message?: string;
  cancelLabel?: string;
  onDiscard?: () => void;
}

/** Asks before the screen closes while `hasUnsavedChanges` is true. Pass false while a save is in progress. */
export function DiscardGuard({
  hasUnsavedChanges,
  title,
  message,
  cancelLabel,
  onDiscard,
}: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction): void {
    onDiscard?.();
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmationSheet
        title={title ?? t('common.discard.title')}
        message={message ?? t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={cancelLabel ?? t('common.discard.cancel')}
        onConfirm={() => discardChanges(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
