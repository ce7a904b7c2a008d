import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { exportCalendarEvent } from '@data/runs/mutations';
import { useSession } from '@data/session/contexts';
import type { Run } from '@domain/generated/api';
import { canEditRun, hasStarted, isActive, isRsvpOpen } from '@domain/runs/timing';
import { IconButton, MenuSheet, type MenuItem } from '@ui/shared/components';
import {
  mdiAccountGroupOutline,
  mdiCalendarPlus,
  mdiCalendarRemoveOutline,
  mdiDotsHorizontal,
  mdiExportVariant,
  mdiLinkVariant,
  mdiPencilOutline,
  mdiPlayOutline,
  mdiRepeatOff,
} from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatDateTime, formatShareText } from '../runText';
import { CancelRunSheet, StopSeriesSheet } from './CancellationSheets';
import { LinkGameSheet } from './LinkGameSheet';

type SheetName = 'menu' | 'linkGame' | 'cancelRun' | 'stopSeries';

/** The header buttons of Run Detail, and the sheets that they open. */
export function RunActions({ run, now }: { run: Run; now: Date }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const addToCalendar = useAction(() => exportCalendarEvent(session, run.id));
  const shareRun = useAction(() => session.device.sharing.shareText(formatShareText(run, now)));
  const closeSheet = (): void => setSheetName(null);

  const { id: runId, squadId } = run;
  const canLinkGame = run.canManage && isActive(run) && hasStarted(run, now);
  const canStopSeries = run.canManage && run.status === 'cancelled' && run.repeatsWeekly && !hasStarted(run, now);
  const menuItems: (MenuItem | false)[] = [
    isActive(run) && {
      icon: mdiPlayOutline,
      label: t('runs.detail.startGame'),
      onPress: () => navigation.navigate('StartGame', { squadId, runId }),
    },
    canLinkGame && { icon: mdiLinkVariant, label: t('runs.overdue.linkGame'), onPress: () => setSheetName('linkGame') },
    { icon: mdiExportVariant, label: t('runs.detail.share'), onPress: shareRun.run },
    {
      icon: mdiAccountGroupOutline,
      label: t('runs.detail.openSquad'),
      onPress: () => navigation.push('SquadDetail', { squadId }),
    },
    canEditRun(run) && {
      icon: mdiPencilOutline,
      label: t('runs.detail.edit'),
      onPress: () => navigation.navigate('RunEditor', { runId }),
    },
    canEditRun(run) && {
      icon: mdiCalendarRemoveOutline,
      label: t('runs.cancellation.action'),
      isDestructive: true,
      onPress: () => setSheetName('cancelRun'),
    },
    canStopSeries && {
      icon: mdiRepeatOff,
      label: t('runs.stopSeries.action'),
      isDestructive: true,
      onPress: () => setSheetName('stopSeries'),
    },
  ];

  return (
    <>
      {isRsvpOpen(run, now) && (
        <IconButton
          icon={mdiCalendarPlus}
          label={t('runs.detail.addToCalendar')}
          isDisabled={addToCalendar.isPending}
          onPress={addToCalendar.run}
        />
      )}
      <IconButton icon={mdiDotsHorizontal} label={t('common.moreOptions')} onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && (
        <MenuSheet title={formatDateTime(run.startsAt)} items={menuItems} onClose={closeSheet} />
      )}
      {sheetName === 'linkGame' && <LinkGameSheet run={run} onClose={closeSheet} />}
      {sheetName === 'cancelRun' && <CancelRunSheet run={run} onClose={closeSheet} />}
      {sheetName === 'stopSeries' && <StopSeriesSheet run={run} onClose={closeSheet} />}
    </>
  );
}
