import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestLinks, useGuests } from '@data/people/queries';
import { Screen, ScreenHeader, Tabs } from '@ui/shared/components';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { GuestList } from '../components/GuestList';
import { GuestOfferList } from '../components/GuestOfferList';

const TAB_KEYS = ['guests', 'incoming', 'outgoing'] as const;

export function GuestsScreen({ route }: ScreenProps<'Guests'>): ReactNode {
  const { t } = useTranslation();
  const guestsQuery = useGuests();
  const { data: offers = [] } = useGuestLinks('incoming');
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>(route.params?.tab ?? 'guests');

  return (
    <Screen header={<ScreenHeader title={t('friends.guests.title')} />}>
      <Tabs
        tabs={TAB_KEYS.map(key => ({
          key,
          label: t(`friends.guests.tabs.${key}`),
          count: key === 'incoming' ? offers.length : 0,
          isCountUnread: true,
        }))}
        selectedKey={tabKey}
        onSelect={setTabKey}
      />
      {tabKey === 'guests' ? (
        <GuestList guestsQuery={guestsQuery} />
      ) : (
        <GuestOfferList key={tabKey} direction={tabKey} />
      )}
    </Screen>
  );
}
