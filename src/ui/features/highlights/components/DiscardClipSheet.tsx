import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@ui/shared/components';

interface DiscardClipSheetProps {
  confirmLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function DiscardClipSheet(props: DiscardClipSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      title={t('highlights.discard.title')}
      message={t('highlights.discard.message')}
      cancelLabel={t('highlights.discard.cancel')}
      {...props}
    />
  );
}
