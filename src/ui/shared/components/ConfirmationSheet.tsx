import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  /** The sheet shows a spinner until this settles, and closes when it succeeds. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmationSheetProps>): ReactNode {
  const { t } = useTranslation();
  const confirmation = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      <Column gap="sm">
        <Button label={confirmLabel} variant={variant} onPress={confirmation.run} isPending={confirmation.isPending} />
        <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
