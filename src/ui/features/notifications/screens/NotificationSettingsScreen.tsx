import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKindEnabledMutation } from '@data/notifications/mutations';
import { useNotificationSettings } from '@data/notifications/queries';
import type { NotificationKind } from '@domain/generated/api';
import {
  CardList,
  QueryContent,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SwitchRow,
  Text,
} from '@ui/shared/components';
import { showErrorToast } from '@ui/shared/toast/toastStore';
import { PermissionNotice } from '../components/PermissionNotice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

const SECTIONS = [
  { name: 'runs', kinds: ['run_created', 'run_changed', 'run_cancelled', 'waitlist_promoted'] },
  { name: 'squads', kinds: ['chat', 'squad_invite', 'champion'] },
  { name: 'people', kinds: ['friend_request', 'drafted', 'tagged', 'guest_link'] },
] as const;

function KindRow({ kind, isEnabled }: { kind: NotificationKind; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const mutation = useKindEnabledMutation(kind);

  function setEnabled(value: boolean): void {
    mutation.mutateAsync(value).catch((error: unknown) => showErrorToast(error, () => setEnabled(value)));
  }

  return (
    <SwitchRow
      title={t(`notifications.settings.kinds.${kind}.title`)}
      subtitle={t(`notifications.settings.kinds.${kind}.subtitle`)}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={setEnabled}
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const settingsQuery = useNotificationSettings();
  const permission = useNotificationPermission();
  return (
    <Screen
      header={<ScreenHeader title={t('notifications.title')} subtitle={t('notifications.settings.subtitle')} />}
      offlineMessage={t('common.states.offlineForm')}
    >
      <ScrollContent queries={[settingsQuery]}>
        {permission.isMissing && <PermissionNotice onRequest={permission.requestPermission} />}
        <QueryContent query={settingsQuery} skeleton={<Skeleton rowCount={8} />}>
          {({ disabledKinds }) =>
            SECTIONS.map(({ name, kinds }) => (
              <Fragment key={name}>
                <SectionHeader title={t(`notifications.settings.sections.${name}`)} />
                <CardList>
                  {kinds.map(kind => (
                    <KindRow key={kind} kind={kind} isEnabled={!disabledKinds.includes(kind)} />
                  ))}
                </CardList>
                {name === 'runs' && (
                  <Text variant="secondary" color="textSecondary">
                    {t('notifications.settings.reminderNote')}
                  </Text>
                )}
              </Fragment>
            ))
          }
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
