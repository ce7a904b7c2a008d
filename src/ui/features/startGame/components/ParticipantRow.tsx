import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { Draft, DraftGroup } from '@domain/draft/draft';
import type { Participant } from '@domain/draft/participants';
import { Avatar, Badge, IconButton, Row, Text, Touchable } from '@ui/shared/components';
import { getPlayerName } from '@ui/shared/games/playerNames';
import { mdiClose } from '@ui/shared/generated/icons';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing } from '@ui/shared/theme';

export interface ParticipantListProps {
  draft: Draft;
  onSelect: (participant: Participant) => void;
  onRemove: (participant: Participant) => void;
}

interface ParticipantRowProps extends ParticipantListProps {
  participant: Participant;
  group: DraftGroup;
}

/** With large text the name takes the whole row. The menu that it opens can also remove the participant. */
export function ParticipantRow({ draft, participant, group, onSelect, onRemove }: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const hasLargeText = useHasLargeText();
  const isNarrowLayout = useIsNarrowLayout();
  const name = getPlayerName(participant);
  return (
    <Row style={hasLargeText && styles.largeTextRow}>
      <Touchable
        role="button"
        label={t('startGame.draft.playerLabel', { name, group: t(`startGame.destinations.${group}`) })}
        onPress={() => onSelect(participant)}
        style={styles.player}
      >
        {group === 'playerQueue' ? (
          <Badge label={String(draft.playerQueue.indexOf(participant) + 1)} color="primary" />
        ) : (
          !isNarrowLayout && <Avatar name={name} url={participant.user?.avatarUrl} size={28} />
        )}
        <Text variant="secondaryStrong" numberOfLines={hasLargeText ? 1 : 2} style={styles.name}>
          {participant.id === userId ? t('common.you') : name}
        </Text>
      </Touchable>
      {!hasLargeText && (
        <IconButton
          icon={mdiClose}
          iconSize={18}
          color="textSecondary"
          label={t('startGame.draft.remove', { name })}
          onPress={() => onRemove(participant)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  largeTextRow: { paddingRight: spacing.sm },
  player: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  name: { flex: 1, minWidth: 0, marginVertical: spacing.xs },
});
