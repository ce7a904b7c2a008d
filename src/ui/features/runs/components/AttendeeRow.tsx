import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Run } from '@domain/generated/api';
import { Badge, Column, Icon, ListRow, UserRow } from '@ui/shared/components';
import { mdiAccountMultiplePlusOutline } from '@ui/shared/generated/icons';
import { createThemedStyles, radius } from '@ui/shared/theme';
import type { AttendeeItem } from '../attendees';

export function AttendeeRow({ item, run }: { item: AttendeeItem; run: Run }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (item.type === 'empty') {
    return <ListRow title={t(`runs.attendees.empty.${item.group}`)} titleColor="textSecondary" />;
  }
  if (item.type === 'guests') {
    return (
      <ListRow
        title={t('runs.attendees.guests', { count: run.guestCount })}
        leading={
          <Column align="center" justify="center" style={styles.guestIcon}>
            <Icon path={mdiAccountMultiplePlusOutline} size={20} color="textSecondary" />
          </Column>
        }
      />
    );
  }

  const { user, waitlistPosition } = item;
  const hostLabel = user.id === run.host?.id ? t('runs.attendees.host') : null;
  const waitlistLabel = waitlistPosition === null ? null : t('runs.waitlistPosition', { position: waitlistPosition });
  const badgeLabel = waitlistLabel ?? hostLabel;
  return (
    <UserRow
      user={user}
      subtitle={undefined}
      accessibilityLabel={badgeLabel ? `${user.displayName}, ${badgeLabel}` : undefined}
      trailing={badgeLabel && <Badge label={badgeLabel} color={waitlistLabel ? 'warning' : 'textSecondary'} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  guestIcon: { width: 40, height: 40, borderRadius: radius.round, backgroundColor: colors.surfaceRaised },
}));
