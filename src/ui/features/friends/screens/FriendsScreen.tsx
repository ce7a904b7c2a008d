import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, ScreenHeader, SearchBox, Tabs } from '@ui/shared/components';
import { mdiExportVariant } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { FriendList } from '../components/FriendList';
import { SearchResults } from '../components/SearchResults';
import { SentRequestList } from '../components/SentRequestList';
import { useShareHandle } from '../hooks/useShareHandle';

const TAB_KEYS = ['friends', 'outgoing'] as const;

function FriendTabs(): ReactNode {
  const { t } = useTranslation();
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>('friends');
  return (
    <>
      <Tabs
        tabs={TAB_KEYS.map(key => ({ key, label: t(`friends.tabs.${key}`) }))}
        selectedKey={tabKey}
        onSelect={setTabKey}
      />
      {tabKey === 'friends' ? <FriendList /> : <SentRequestList />}
    </>
  );
}

export function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const shareHandle = useShareHandle();
  const inviteButton = <IconButton icon={mdiExportVariant} label={t('friends.invite')} onPress={shareHandle.run} />;
  return (
    <Screen header={<ScreenHeader title={t('friends.title')} actions={inviteButton} />}>
      <View style={styles.search}>
        <SearchBox label={t('friends.search.label')} value={searchText} onChangeText={setSearchText} />
      </View>
      {searchText.trim() === '' ? <FriendTabs /> : <SearchResults searchText={searchText} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
});
