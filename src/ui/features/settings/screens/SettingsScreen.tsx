import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { exportGames } from '@data/currentUser/mutations';
import { useCurrentUser } from '@data/currentUser/queries';
import { useDevice, useSession } from '@data/session/contexts';
import {
  CardList,
  Icon,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  SectionHeader,
  Text,
} from '@ui/shared/components';
import { formatDate } from '@ui/shared/format/dates';
import {
  mdiAccountCancelOutline,
  mdiBellOutline,
  mdiCrown,
  mdiFileDocumentOutline,
  mdiLogout,
  mdiOpenInNew,
  mdiShieldLockOutline,
  mdiTrashCanOutline,
  mdiTrayArrowDown,
} from '@ui/shared/generated/icons';
import { usePlan } from '@ui/shared/highlights/usePlan';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { useTheme } from '@ui/shared/theme';
import { version } from '../../../../../package.json';
import { AccountCard } from '../components/AccountCard';
import { DeleteAccountSheet } from '../components/DeleteAccountSheet';
import { SignOutSheet } from '../components/SignOutSheet';
import { ThemePicker } from '../components/ThemePicker';

function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { proExpiresAt } = useCurrentUser();
  const { isPro } = usePlan();
  return (
    <CardList>
      <ListRow
        title={t('settings.pro.title')}
        subtitle={
          proExpiresAt
            ? t(isPro ? 'settings.pro.active' : 'settings.pro.ended', { date: formatDate(proExpiresAt) })
            : t('settings.pro.inactive')
        }
        leading={<IconTile icon={mdiCrown} color="warning" />}
        hasChevron
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        title={t('settings.notifications')}
        leading={<IconTile icon={mdiBellOutline} />}
        hasChevron
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        title={t('settings.blockedUsers')}
        leading={<IconTile icon={mdiAccountCancelOutline} />}
        hasChevron
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </CardList>
  );
}

function DataRows(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const session = useSession();
  const { config, links } = useDevice();
  const exportAction = useAction(() => exportGames(session));
  const openUrl = useAction((url: string) => links.openUrl(url));
  const externalLinkIcon = <Icon path={mdiOpenInNew} size={18} color="textSecondary" />;
  return (
    <CardList>
      <ListRow
        title={t('settings.export.title')}
        subtitle={t('settings.export.description')}
        leading={<IconTile icon={mdiTrayArrowDown} />}
        trailing={exportAction.isPending && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
        onPress={exportAction.run}
      />
      <ListRow
        title={t('settings.privacyPolicy')}
        leading={<IconTile icon={mdiShieldLockOutline} />}
        trailing={externalLinkIcon}
        onPress={() => openUrl.run(config.privacyPolicyUrl)}
      />
      <ListRow
        title={t('settings.termsOfUse')}
        leading={<IconTile icon={mdiFileDocumentOutline} />}
        trailing={externalLinkIcon}
        onPress={() => openUrl.run(config.termsOfUseUrl)}
      />
    </CardList>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <ScrollContent>
        <AccountCard />
        <AccountRows />
        <SectionHeader title={t('settings.theme.title')} />
        <ThemePicker />
        <SectionHeader title={t('settings.data')} />
        <DataRows />
        <SectionHeader title={t('settings.account')} />
        <CardList>
          <ListRow
            title={t('settings.signOut.action')}
            leading={<IconTile icon={mdiLogout} color="textSecondary" />}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            title={t('settings.deleteAccount.action')}
            titleColor="danger"
            leading={<IconTile icon={mdiTrashCanOutline} color="danger" />}
            onPress={() => setOpenSheet('deleteAccount')}
          />
        </CardList>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('settings.version', { version })}
        </Text>
      </ScrollContent>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
