import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { RunSummary } from '@domain/generated/api';
import { Banner, HeroCard, Icon, Row, Text } from '@ui/shared/components';
import { mdiAccountMultipleOutline, mdiCalendarRemoveOutline, mdiRepeat } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing } from '@ui/shared/theme';
import { formatDateTime, formatSportAndSquad } from '../runText';

function Detail({ icon, text }: { icon: string; text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.detail}>
      <Icon path={icon} size={16} color="onArtwork" />
      <Text variant="secondaryStrong" color="onArtwork">
        {text}
      </Text>
    </Row>
  );
}

export function RunHero({ run, note }: { run: RunSummary; note?: string | null }): ReactNode {
  const { t } = useTranslation();
  const titleVariant = useIsNarrowLayout() ? 'cardTitle' : 'screenTitle';
  const { status, host, capacity } = run;
  const isInactive = status === 'cancelled' || status === 'didnt_happen';
  const description = [host && t('runs.detail.hostedBy', { name: host.displayName }), note].filter(Boolean).join(' ');
  return (
    <>
      {isInactive && <Banner icon={mdiCalendarRemoveOutline} color="danger" message={t(`runs.detail.${status}`)} />}
      <HeroCard sport={run.sport}>
        <Text variant="label" color="onArtwork">
          {formatSportAndSquad(run)}
        </Text>
        <Text role="heading" variant={titleVariant} color="onArtwork" style={isInactive && styles.inactiveTitle}>
          {formatDateTime(run.startsAt)}
        </Text>
        {description !== '' && (
          <Text selectable color="onArtwork">
            {description}
          </Text>
        )}
        <Row wrap style={styles.details}>
          {status === 'scheduled' && capacity !== null && (
            <Detail
              icon={mdiAccountMultipleOutline}
              text={t('runs.detail.openSpots', { count: capacity - run.headcount, capacity })}
            />
          )}
          {run.repeatsWeekly && <Detail icon={mdiRepeat} text={t('runs.detail.repeatsWeekly')} />}
        </Row>
      </HeroCard>
    </>
  );
}

const styles = StyleSheet.create({
  inactiveTitle: { textDecorationLine: 'line-through' },
  details: { columnGap: spacing.lg },
  detail: { marginTop: spacing.sm },
});
