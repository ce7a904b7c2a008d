import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuns } from '@data/runs/queries';
import type { RunSummary } from '@domain/generated/api';
import { findNextRun, findUnansweredRun, isRsvpOpen } from '@domain/runs/timing';
import { AvatarStack, HeroCard, Icon, Row, Text, Touchable } from '../components';
import { mdiCheck, mdiEmailOutline, mdiHelp, mdiMapMarker, mdiTimerSand } from '../generated/icons';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { createThemedStyles, radius, spacing } from '../theme';
import { formatHeadcount, formatRelativeStart, formatViewerAnswer, getRunBadge } from './runLabels';

function getAnswerIcon({ viewerAnswer, viewerWaitlistPosition }: RunSummary): string {
  if (viewerWaitlistPosition !== null) {
    return mdiTimerSand;
  }
  if (viewerAnswer === null) {
    return mdiEmailOutline;
  }
  return viewerAnswer === 'going' ? mdiCheck : mdiHelp;
}

/** The next run that the user answered Going or Maybe, or else the next unanswered one. Renders nothing without either. */
export function NextRunCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const { data: ownRuns = [] } = useRuns({ filter: 'mine' });
  const { data: upcomingRuns = [] } = useRuns({ filter: 'upcoming' });
  const run = findNextRun(ownRuns, now) ?? findUnansweredRun(upcomingRuns, now);
  if (!run) {
    return null;
  }

  const heading = isRsvpOpen(run, now) ? t('runs.nextRun') : getRunBadge(run, now).label;
  const startText = formatRelativeStart(run);
  const answerText = isRsvpOpen(run, now) ? formatViewerAnswer(run) : null;
  const labelParts = [heading, run.squadName, startText, run.locationText, formatHeadcount(run), answerText];
  return (
    <Touchable
      role="button"
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <HeroCard sport={run.sport}>
        <Text variant="label" color="onArtwork" numberOfLines={1}>
          {heading} · {run.squadName}
        </Text>
        <Text variant="screenTitle" color="onArtwork" numberOfLines={1} adjustsFontSizeToFit>
          {startText}
        </Text>
        <Row gap="xs">
          <Icon path={mdiMapMarker} size={16} color="onArtwork" />
          <Text color="onArtwork" numberOfLines={2} style={styles.location}>
            {run.locationText}
          </Text>
        </Row>
        <Row wrap gap="sm" justify="space-between" style={styles.footer}>
          <Row gap="sm">
            {run.firstGoingUsers.length > 0 && <AvatarStack users={run.firstGoingUsers} />}
            <Text variant="secondaryStrong" color="onArtwork">
              {formatHeadcount(run)}
            </Text>
          </Row>
          {answerText !== null && (
            <Row gap="xs" style={styles.answer}>
              <Icon path={getAnswerIcon(run)} size={16} color="artworkShade" />
              <Text variant="secondaryStrong" color="artworkShade">
                {answerText}
              </Text>
            </Row>
          )}
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  location: { flex: 1 },
  footer: { marginTop: spacing.md },
  answer: {
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.onArtwork,
  },
}));
