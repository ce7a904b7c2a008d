import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedUsers } from '@data/people/queries';
import type { UserSummary } from '@domain/generated/api';
import { Button, QueryList, Screen, ScreenHeader, StateView, Text, UserRow } from '@ui/shared/components';
import { mdiAccountCancelOutline } from '@ui/shared/generated/icons';
import { useUnblock } from '@ui/shared/moderation/useUnblock';

function UnblockButton({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const unblock = useUnblock(user);
  return (
    <Button
      label={t('moderation.unblock.action')}
      accessibilityLabel={t('moderation.unblock.label', { name: user.displayName })}
      variant="secondary"
      isCompact
      onPress={unblock.run}
      isPending={unblock.isPending}
    />
  );
}

export function BlockedUsersScreen(): ReactNode {
  const { t } = useTranslation();
  const blocksQuery = useBlockedUsers();
  return (
    <Screen header={<ScreenHeader title={t('moderation.blockedUsers.title')} />}>
      <QueryList
        query={blocksQuery}
        getKey={({ user }) => user.id}
        renderItem={({ user }) => <UserRow user={user} actions={<UnblockButton key={user.id} user={user} />} />}
        footer={
          <Text variant="secondary" color="textSecondary" align="center">
            {t('moderation.block.effects')}
          </Text>
        }
        emptyState={
          <StateView
            icon={mdiAccountCancelOutline}
            title={t('moderation.blockedUsers.emptyTitle')}
            message={t('moderation.blockedUsers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
