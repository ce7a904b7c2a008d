import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import { resetInviteCode } from '@data/squads/inviteMutations';
import type { Squad } from '@domain/generated/api';
import { formatInviteCode } from '@domain/squads/inviteCodes';
import {
  Button,
  Card,
  Column,
  ConfirmationSheet,
  HeroCard,
  Row,
  ScrollContent,
  Text,
  TextButton,
} from '@ui/shared/components';
import { mdiContentCopy } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing } from '@ui/shared/theme';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { QrCode } from './QrCode';

export function InviteCodeTab({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const isNarrow = useIsNarrowLayout();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const code = formatInviteCode(squad.inviteCode);

  function copyCode(): void {
    session.device.sharing.copyText(code);
    showSuccessToast(t('squads.invite.copied'));
  }

  async function resetCode(): Promise<void> {
    await resetInviteCode(session, squad.id);
    showSuccessToast(t('squads.invite.reset.done'));
  }

  return (
    <ScrollContent>
      <HeroCard sport={squad.sport} courtPlacement="center" style={[styles.hero, isNarrow && styles.narrowHero]}>
        <Column style={styles.heading}>
          <Text variant="cardTitle" color="onArtwork" align="center" numberOfLines={isNarrow ? 1 : 2}>
            {squad.name}
          </Text>
          <Text aria-live="polite" variant="secondaryStrong" color="onArtwork" align="center">
            {t('squads.memberCount', { count: squad.memberCount })}
          </Text>
        </Column>
        <QrCode
          text={squad.inviteUrl}
          label={t('squads.invite.qrCode', { name: squad.name })}
          width={isNarrow ? 164 : 222}
        />
        <Text variant="secondaryStrong" color="onArtwork" align="center">
          {t('squads.invite.scanHint')}
        </Text>
      </HeroCard>
      <Card>
        <Row wrap gap="md" justify="space-between">
          <Column>
            <Text variant="label" color="textSecondary">
              {t('squads.invite.code')}
            </Text>
            <Text selectable variant="statLarge" style={styles.code}>
              {code}
            </Text>
          </Column>
          <Button
            isCompact
            variant="secondary"
            icon={mdiContentCopy}
            label={t('squads.invite.copy')}
            accessibilityLabel={t('squads.invite.copyLabel')}
            onPress={copyCode}
          />
        </Row>
      </Card>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('squads.invite.accessNote')}
      </Text>
      {squad.role === 'admin' && (
        <TextButton label={t('squads.invite.reset.action')} color="danger" onPress={() => setIsConfirmingReset(true)} />
      )}
      {isConfirmingReset && (
        <ConfirmationSheet
          title={t('squads.invite.reset.title')}
          message={t('squads.invite.reset.message')}
          confirmLabel={t('squads.invite.reset.action')}
          onConfirm={resetCode}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  narrowHero: { gap: spacing.sm, paddingVertical: spacing.md },
  heading: { alignSelf: 'stretch' },
  code: { letterSpacing: 2 },
});
