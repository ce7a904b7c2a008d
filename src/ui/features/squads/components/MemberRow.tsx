import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { SquadMember } from '@domain/generated/api';
import { Badge, IconButton, UserRow } from '@ui/shared/components';
import { mdiDotsHorizontal } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { spacing } from '@ui/shared/theme';

interface MemberRowProps {
  member: SquadMember;
  /** Undefined for a member without squad games. */
  gameCount: number | undefined;
  onOpenMenu?: () => void;
}

export function MemberRow({ member: { user, role }, gameCount, onOpenMenu }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const hasLargeText = useHasLargeText();
  const subtitle = [
    user.id === userId ? t('common.you') : `@${user.handle}`,
    !hasLargeText && gameCount && t('common.gameCount', { count: gameCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  const roleLabel = role === 'admin' ? t('squads.members.admin') : undefined;
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      accessibilityLabel={[user.displayName, subtitle, roleLabel].filter(Boolean).join(', ')}
      trailing={roleLabel !== undefined && <Badge label={roleLabel} color="primary" />}
      actions={
        onOpenMenu && (
          <View style={styles.menuButton}>
            <IconButton
              icon={mdiDotsHorizontal}
              color="textSecondary"
              label={t('squads.members.optionsLabel', { name: user.displayName })}
              onPress={onOpenMenu}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ menuButton: { marginRight: -spacing.sm } });
