import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { acceptInvite, declineInvite } from '@data/squads/inviteMutations';
import type { ReceivedInvite } from '@domain/generated/api';
import { Card, Column, Row, Text } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { AcceptDeclineButtons } from '@ui/shared/people/AcceptDeclineButtons';
import { SquadAvatar } from '@ui/shared/squads/SquadAvatar';
import { spacing } from '@ui/shared/theme';

export function ReceivedInviteCard({ invite: { squad, inviter } }: { invite: ReceivedInvite }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { name } = squad;
  const inviterText = t('squads.receivedInvites.inviter', { name: inviter.displayName });
  const decline = useAction(() => declineInvite(session, squad.id));
  const accept = useAction(async () => {
    await acceptInvite(session, squad.id);
    session.device.haptics.playHaptic('success');
    navigation.navigate('SquadDetail', { squadId: squad.id });
  });

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <SquadAvatar squad={squad} size={56} />
        <Column fill gap="xxs">
          <Text variant="sectionTitle">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {inviterText} · {t('squads.memberCount', { count: squad.memberCount })}
          </Text>
        </Column>
      </Row>
      <AcceptDeclineButtons
        accept={accept}
        decline={decline}
        accessibilityLabels={{
          accept: t('squads.receivedInvites.acceptLabel', { name }),
          decline: t('squads.receivedInvites.declineLabel', { name }),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md + spacing.xxs } });
