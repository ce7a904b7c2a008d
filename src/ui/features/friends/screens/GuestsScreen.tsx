import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestLinks, useGuests } from '@data/people/queries';
import { Screen, ScreenHeader, ScrollContent, Skeleton, Tabs } from '@ui/shared/components';
import { GuestList } from '../components/GuestList';
import { GuestOfferList } from '../components/GuestOfferList';

const TAB_KEYS = ['guests', 'incoming', 'outgoing'] as const;

/** Opens on the received offers when there are any. The first tab is chosen once, after one attempt to load them. */
export function GuestsScreen(): ReactNode {
  const { t } = useTranslation();
  const guestsQuery = useGuests();
  const { data: offers = [], isLoading, failureCount } = useGuestLinks('incoming');
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>();
  if (tabKey === undefined && (!isLoading || failureCount > 0)) {
    setTabKey(offers.length > 0 ? 'incoming' : 'guests');
  }

  function renderTab(): ReactNode {
    if (tabKey === undefined) {
      return (
        <ScrollContent>
          <Skeleton rowCount={6} />
        </ScrollContent>
      );
    }
    return tabKey === 'guests' ? (
      <GuestList guestsQuery={guestsQuery} />
    ) : (
      <GuestOfferList key={tabKey} direction={tabKey} />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('friends.guests.title')} />}>
      <Tabs
        tabs={TAB_KEYS.map(key => ({
          key,
          label: t(`friends.guests.tabs.${key}`),
          count: key === 'incoming' ? offers.length : 0,
          isCountUnread: true,
        }))}
        selectedKey={tabKey ?? 'guests'}
        onSelect={setTabKey}
      />
      {renderTab()}
    </Screen>
  );
}
