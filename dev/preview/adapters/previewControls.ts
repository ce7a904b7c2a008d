import type { PermissionName } from '@device/permissions';
import type { BillingOutcome } from '../../fakes/billing';
import { subscribeToCommands } from './commands';
import { openLink } from './links';
import { pressNotification } from './notifications';
import { runBackgroundTask } from './pushRegistrar';
import { activityStore, setPermission, switchStore, type Activity } from './stores';

/** The panel's controls, for browser tests, which open the app without the panel. */
interface PreviewControls {
  setOnline(isOnline: boolean): void;
  setPermission(name: PermissionName, isGranted: boolean): void;
  setBillingOutcome(outcome: BillingOutcome): void;
  openLink(url: string): void;
  pressNotification(id: string): void;
  runBackgroundTask(): Promise<void>;
  getActivity(): Activity;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export function installPreviewControls(): void {
  window.previewControls = {
    setOnline: isOnline => switchStore.setState({ isOnline }),
    setPermission,
    setBillingOutcome: billingOutcome => switchStore.setState({ billingOutcome }),
    openLink,
    pressNotification,
    runBackgroundTask,
    getActivity: activityStore.getState,
  };

  subscribeToCommands(command => {
    switch (command.type) {
      case 'openLink':
        openLink(command.url);
        break;
      case 'pressNotification':
        pressNotification(command.id);
        break;
      case 'runBackgroundTask':
        void runBackgroundTask();
        break;
    }
  });
}
