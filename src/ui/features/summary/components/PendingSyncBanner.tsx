import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@data/query/useIsOnline';
import { Banner } from '@ui/shared/components';
import { mdiCloudClockOutline } from '@ui/shared/generated/icons';

const ONLINE_DELAY_MS = 2000;

/** With a connection it appears after a delay, so that a game that syncs at once does not shift the layout. */
export function PendingSyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setHasDelayElapsed(true), ONLINE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (!isOnline || hasDelayElapsed) && <Banner icon={mdiCloudClockOutline} message={t('summary.pending')} />;
}
