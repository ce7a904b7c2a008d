import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '@data/games/operations';
import { Badge } from '../components';
import { mdiCloudAlertOutline, mdiCloudUploadOutline } from '../generated/icons';

const BADGE_STYLES = {
  pending: { color: 'warning', icon: mdiCloudUploadOutline },
  rejected: { color: 'danger', icon: mdiCloudAlertOutline },
} as const;

/** Renders nothing for a synced game. */
export function SyncBadge({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  return status !== 'synced' && <Badge label={t(`games.sync.${status}`)} {...BADGE_STYLES[status]} />;
}
