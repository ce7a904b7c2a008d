import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { acceptInvite, declineInvite } from '@data/squads/inviteMutations';
import type { ReceivedInvite } from '@domain/generated/api';
import { Card, UserRow } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { AcceptDeclineButtons } from '@ui/shared/people/AcceptDeclineButtons';
import { spacing } from '@ui/shared/theme';
import { SquadBanner } from './SquadBanner';

export function ReceivedInviteCard({ invite: { squad, inviter } }: { invite: ReceivedInvite }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { name } = squad;
  const decline = useAction(() => declineInvite(session, squad.id));
  const accept = useAction(async () => {
    await acceptInvite(session, squad.id);
    session.device.haptics.playHaptic('success');
    navigation.navigate('SquadDetail', { squadId: squad.id });
  });

  return (
    <Card style={styles.card}>
      <SquadBanner squad={squad} />
      <UserRow user={inviter} subtitle={t('squads.receivedInvites.inviter')} />
      <View style={styles.buttons}>
        <AcceptDeclineButtons
          accept={accept}
          decline={decline}
          accessibilityLabels={{
            accept: t('squads.receivedInvites.acceptLabel', { name }),
            decline: t('squads.receivedInvites.declineLabel', { name }),
          }}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: spacing.xxs },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
