import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Run, RunSummary } from '@domain/generated/api';
import { isInProgress, isRsvpOpen, isUpcoming } from '@domain/runs/timing';
import { Banner, HeroCard, Icon, Row, Text } from '@ui/shared/components';
import { formatRelativeDay, formatTime, formatWeekdayDate } from '@ui/shared/format/dates';
import {
  mdiAccountMultipleOutline,
  mdiCalendarRemoveOutline,
  mdiCheckCircle,
  mdiRepeat,
  mdiWhistleOutline,
} from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing } from '@ui/shared/theme';
import { formatSeries, formatSportAndSquad } from '../runText';

function Detail({ icon, text }: { icon: string; text: string }): ReactNode {
  return (
    <Row gap="xs" style={styles.detail}>
      <Icon path={icon} size={16} color="onArtwork" />
      <Text variant="secondaryStrong" color="onArtwork" style={styles.detailText}>
        {text}
      </Text>
    </Row>
  );
}

interface RunHeroProps {
  /** A run from a list lacks the optional fields. */
  run: RunSummary & Partial<Pick<Run, 'host' | 'note' | 'nextWeekStartsAt'>>;
  now: Date;
}

export function RunHero({ run, now }: RunHeroProps): ReactNode {
  const { t } = useTranslation();
  const titleVariant = useIsNarrowLayout() ? 'cardTitle' : 'screenTitle';
  const { status, startsAt, host, note, capacity, nextWeekStartsAt } = run;
  const isInactive = status === 'cancelled' || status === 'didnt_happen';
  const description = [host && t('runs.detail.hostedBy', { name: host.displayName }), note].filter(Boolean).join(' ');
  const seriesText = nextWeekStartsAt ? formatSeries(nextWeekStartsAt, now) : t('runs.detail.repeatsWeekly');
  return (
    <>
      {isInactive && <Banner icon={mdiCalendarRemoveOutline} color="danger" message={t(`runs.detail.${status}`)} />}
      <HeroCard sport={run.sport}>
        <Text variant="label" color="onArtwork">
          {formatSportAndSquad(run)}
        </Text>
        <Text
          role="heading"
          variant={titleVariant}
          color="onArtwork"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isInactive && styles.inactiveTitle}
        >
          {formatRelativeDay(startsAt, formatWeekdayDate)} · {formatTime(startsAt)}
        </Text>
        {description !== '' && (
          <Text selectable color="onArtwork">
            {description}
          </Text>
        )}
        <Row wrap style={styles.details}>
          {isInProgress(run, now) && <Detail icon={mdiWhistleOutline} text={t('runs.statuses.started')} />}
          {status === 'played' && !isUpcoming(run, now) && (
            <Detail icon={mdiCheckCircle} text={t('runs.statuses.played')} />
          )}
          {isRsvpOpen(run, now) && capacity !== null && (
            <Detail
              icon={mdiAccountMultipleOutline}
              text={t('runs.detail.openSpots', { count: capacity - run.headcount })}
            />
          )}
          {run.repeatsWeekly && <Detail icon={mdiRepeat} text={seriesText} />}
        </Row>
      </HeroCard>
    </>
  );
}

const styles = StyleSheet.create({
  inactiveTitle: { textDecorationLine: 'line-through' },
  details: { columnGap: spacing.lg },
  detail: { maxWidth: '100%', marginTop: spacing.sm },
  detailText: { flexShrink: 1 },
});
