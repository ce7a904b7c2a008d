import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestLinks } from '@data/people/queries';
import { Screen, ScreenHeader, Tabs } from '@ui/shared/components';
import { GuestList } from '../components/GuestList';
import { GuestOfferList } from '../components/GuestOfferList';

const TAB_KEYS = ['guests', 'incoming', 'outgoing'] as const;

export function GuestsScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedTabKey, setSelectedTabKey] = useState<(typeof TAB_KEYS)[number]>();
  const offerCount = useGuestLinks('incoming').data?.length;
  const tabKey = selectedTabKey ?? (offerCount ? 'incoming' : 'guests');
  return (
    <Screen header={<ScreenHeader title={t('friends.guests.title')} />}>
      <Tabs
        tabs={TAB_KEYS.map(key => ({
          key,
          label: t(`friends.guests.tabs.${key}`),
          count: key === 'incoming' ? offerCount : 0,
          isCountUnread: true,
        }))}
        selectedKey={tabKey}
        onSelect={setSelectedTabKey}
      />
      {tabKey === 'guests' ? <GuestList /> : <GuestOfferList key={tabKey} direction={tabKey} />}
    </Screen>
  );
}
