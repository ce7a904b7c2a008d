import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import type { HighlightSource } from '@domain/highlights';
import { getSportConfig } from '@domain/sports';
import { Gradient } from '../artwork/Gradient';
import { HeroCard, Icon, Row, Text, Touchable } from '../components';
import { formatDuration, formatRelativeDay } from '../format/dates';
import { mdiPin } from '../generated/icons';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { radius, spacing, ThemeContext, THEMES, useTheme } from '../theme';
import { UploadBadge } from './UploadBadge';
import { MAX_OVERLAY_FONT_SCALE } from './videoText';

export const TILE_ASPECT_RATIO = 0.8;

interface HighlightTileProps {
  highlight: ListedHighlight;
  /** The list that the player pages through. */
  source: HighlightSource;
}

/** The sport's court stays behind the thumbnail, so it shows while the picture loads and when it cannot load. */
export function HighlightTile({ highlight, source }: HighlightTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { id, game, durationSec, recordedAt, thumbnailUrl, isPinnedByOwner, localClip } = highlight;
  const label = t('highlights.tile.label', {
    sport: getSportConfig(game.sport).label,
    day: formatRelativeDay(recordedAt),
    count: durationSec,
  });

  return (
    <View style={styles.tile}>
      <Touchable
        role="button"
        label={isPinnedByOwner ? `${label}, ${t('highlights.tile.pinned')}` : label}
        onPress={() => navigation.navigate('HighlightPlayer', { source, highlightId: id })}
      >
        <HeroCard sport={game.sport} courtPlacement="halfCourt" style={styles.artwork} />
        {thumbnailUrl !== null && <Image key={id} source={{ uri: thumbnailUrl }} style={StyleSheet.absoluteFill} />}
        <View style={styles.shade}>
          <Gradient color={colors.scrim} direction="vertical" startOpacity={0.75} endOpacity={0} />
        </View>
        <Row style={styles.details}>
          {isPinnedByOwner && <Icon path={mdiPin} size={18} color="onArtwork" />}
          <Text
            variant="badge"
            color="onArtwork"
            align="right"
            maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
            style={styles.duration}
          >
            {formatDuration(durationSec)}
          </Text>
        </Row>
      </Touchable>
      {localClip && (
        <ThemeContext value={THEMES.dark}>
          <UploadBadge clip={localClip} />
        </ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.chip, overflow: 'hidden' },
  artwork: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: radius.chip },
  shade: { position: 'absolute', top: 0, left: 0, right: 0, height: 52 },
  details: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm, minHeight: 18 },
  duration: { flex: 1 },
});
