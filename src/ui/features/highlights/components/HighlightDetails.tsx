import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import type { UserSummary } from '@domain/generated/api';
import { Avatar, ChipRow, Column, Icon, Row, SportTile, Text, Touchable } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { mdiChevronRight } from '@ui/shared/generated/icons';
import { formatGameName, formatGameScore } from '@ui/shared/highlights/gameLabels';
import { MAX_OVERLAY_FONT_SCALE } from '@ui/shared/highlights/videoText';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';

function TaggedUser({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      role="button"
      label={t('highlights.player.tagged', { name: user.displayName })}
      onPress={() => navigation.navigate('PlayerProfile', { userId: user.id })}
    >
      <Row gap="sm" style={styles.tag}>
        <Avatar name={user.displayName} url={user.avatarUrl} size={26} />
        <Text
          variant="secondaryStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
          style={styles.tagName}
        >
          {user.displayName}
        </Text>
      </Row>
    </Touchable>
  );
}

/** The game of a highlight, who recorded it and who is tagged. */
export function HighlightDetails({ highlight }: { highlight: ListedHighlight }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { game, uploader, recordedAt, taggedUsers } = highlight;
  const title = formatGameName(game);
  const score = formatGameScore(game);
  const subtitle = `${formatRelativeDay(recordedAt)} · ${t('highlights.player.recordedBy', { name: uploader.displayName })}`;
  return (
    <Column gap="xs">
      <Touchable
        role="button"
        label={t('highlights.player.openGame', { game: `${title}, ${score}, ${subtitle}` })}
        onPress={() => navigation.navigate('Game', { gameId: game.id })}
      >
        <Row gap="md">
          <SportTile sport={game.sport} />
          <Column fill>
            <Text variant="sectionTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {title}
            </Text>
            <Text variant="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
              {subtitle}
            </Text>
          </Column>
          <Row>
            <Text variant="stat">{score}</Text>
            <Icon path={mdiChevronRight} />
          </Row>
        </Row>
      </Touchable>
      {taggedUsers.length > 0 && (
        <ChipRow>
          {taggedUsers.map(user => (
            <TaggedUser key={user.id} user={user} />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tagName: { maxWidth: 200 },
  tag: {
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceRaised,
  },
}));
