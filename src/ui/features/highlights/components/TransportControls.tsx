import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton, Row, Text, Touchable } from '@ui/shared/components';
import { mdiPause, mdiPlay, mdiSkipNext, mdiSkipPrevious } from '@ui/shared/generated/icons';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import type { HighlightPager } from '../hooks/useHighlightPager';
import type { Playback } from '../hooks/usePlayback';

interface TransportControlsProps {
  playback: Playback;
  pager: HighlightPager;
  trailing: ReactNode;
}

export function TransportControls({ playback, pager, trailing }: TransportControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rate } = playback;
  const hasFailed = playback.loadStatus === 'failed';
  const isStopped = playback.isPausedByUser || hasFailed;
  return (
    <Row gap="sm">
      <Row fill>
        <Touchable
          role="button"
          label={t('highlights.playback.slowMotion', { rate })}
          onPress={playback.cycleRate}
          style={styles.rateButton}
        >
          <Text
            variant="secondaryStrong"
            color={rate === 1 ? 'text' : 'primary'}
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {t('highlights.playback.rate', { rate })}
          </Text>
        </Touchable>
      </Row>
      <IconButton
        icon={mdiSkipPrevious}
        iconSize={32}
        label={t('highlights.playback.previous')}
        isDisabled={!pager.hasPrevious}
        onPress={pager.showPrevious}
      />
      <Touchable
        role="button"
        label={t(isStopped ? 'highlights.playback.play' : 'highlights.playback.pause')}
        onPress={playback.togglePause}
        disabled={hasFailed}
        style={[styles.playButton, hasFailed && styles.disabled]}
      >
        <Icon path={isStopped ? mdiPlay : mdiPause} size={32} color="artworkShade" />
      </Touchable>
      <IconButton
        icon={mdiSkipNext}
        iconSize={32}
        label={t('highlights.playback.next')}
        isDisabled={!pager.hasNext}
        onPress={pager.showNext}
      />
      <Row fill justify="flex-end">
        {trailing}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rateButton: { paddingHorizontal: spacing.xs, borderRadius: radius.round, backgroundColor: colors.surfaceRaised },
  disabled: { opacity: 0.4 },
  playButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onArtwork,
  },
}));
