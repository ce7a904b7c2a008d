import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSquadChannel } from '@data/chat/queries';
import type { Squad } from '@domain/generated/api';
import { Column, IconButton, Row, Text } from '@ui/shared/components';
import { mdiAccountPlusOutline, mdiChevronLeft } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { SquadAvatar } from '@ui/shared/squads/SquadAvatar';
import { sizes, spacing } from '@ui/shared/theme';
import { SquadMenu } from './SquadMenu';

/** Each text has one line, between the buttons. */
const MAX_FONT_SCALE = 1.4;

export function SquadHeader({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const isMuted = useSquadChannel(squad.id)?.isMuted;
  const details = [t('squads.memberCount', { count: squad.memberCount }), isMuted && t('squads.list.muted')];
  return (
    <Row style={styles.header}>
      <IconButton icon={mdiChevronLeft} iconSize={32} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Row fill gap="md">
        {!isNarrow && <SquadAvatar squad={squad} />}
        <Column fill>
          <Text role="heading" variant="sectionTitle" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {squad.name}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <IconButton
        icon={mdiAccountPlusOutline}
        label={t('squads.invite.title')}
        onPress={() => navigation.navigate('SquadInvite', { squadId: squad.id })}
      />
      <SquadMenu squad={squad} />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.button, paddingHorizontal: spacing.xs } });
