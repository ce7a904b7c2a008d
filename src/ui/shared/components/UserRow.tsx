import type { ReactNode } from 'react';
import type { UserSummary } from '@domain/generated/api';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

/** A row that opens the profile of `user`. */
export function UserRow({ user, ...props }: { user: UserSummary } & Partial<ListRowProps>): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      title={user.displayName}
      subtitle={`@${user.handle}`}
      leading={!hasLargeText && <Avatar name={user.displayName} url={user.avatarUrl} />}
      onPress={() => navigation.push('PlayerProfile', { userId: user.id })}
      {...props}
    />
  );
}
