import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuns } from '@data/runs/queries';
import type { RunSummary } from '@domain/generated/api';
import { findNextRun, hasStarted } from '@domain/runs/timing';
import { AvatarStack, HeroCard, Icon, Row, Text, Touchable } from '../components';
import { mdiCheck, mdiHelp, mdiMapMarker, mdiTimerSand } from '../generated/icons';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { createThemedStyles, radius, spacing } from '../theme';
import { formatHeadcount, formatRelativeStart, formatViewerAnswer } from './runLabels';

function getAnswerIcon({ viewerAnswer, viewerWaitlistPosition }: RunSummary): string {
  if (viewerWaitlistPosition !== null) {
    return mdiTimerSand;
  }
  return viewerAnswer === 'going' ? mdiCheck : mdiHelp;
}

/** The next run that the user answered Going or Maybe. Renders nothing without one. */
export function NextRunCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const run = findNextRun(useRuns({ filter: 'mine' }).data ?? [], now);
  if (!run) {
    return null;
  }

  const heading = t(hasStarted(run, now) ? 'runs.statuses.started' : 'runs.nextRun');
  const startText = formatRelativeStart(run);
  const label = [heading, run.squadName, startText, run.locationText, formatHeadcount(run), formatViewerAnswer(run)];
  return (
    <Touchable
      role="button"
      label={label.join(', ')}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      <HeroCard sport={run.sport}>
        <Text variant="label" color="onArtwork" numberOfLines={1}>
          {heading} · {run.squadName}
        </Text>
        <Text variant="screenTitle" color="onArtwork">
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
          <Row gap="xs" style={styles.answer}>
            <Icon path={getAnswerIcon(run)} size={16} color="artworkShade" />
            <Text variant="secondaryStrong" color="artworkShade">
              {formatViewerAnswer(run)}
            </Text>
          </Row>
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
