import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { getRemainingCapacity, type Draft, type DraftDestination, type DraftGroup } from '@domain/draft/draft';
import type { Participant } from '@domain/draft/participants';
import type { RosterMember } from '@domain/draft/roster';
import { LIMITS } from '@domain/generated/catalog';
import { CardRow, Column, Row, ScrollInset, SearchBox, Text, TextButton } from '../components';
import { sizes, spacing } from '../theme';
import { showToast } from '../toast/toastStore';
import { AddGuestButton } from './AddGuestButton';
import { RosterRow } from './RosterRow';
import { RosterStatus, SearchStatus } from './RosterStatus';
import { useRosterSections, type RosterSection } from './useRosterSections';

/** Fits the placeholder at the default text size. */
const MIN_SEARCH_WIDTH = 180;

export interface AddParticipantsProps {
  draft: Draft;
  onAdd: (participants: Participant[], destination: DraftDestination) => void;
}

interface RosterListProps extends AddParticipantsProps {
  /** Each row has one button for each of these. */
  groups: readonly DraftGroup[];
  /** Where new guests can go. The first one is preselected. */
  guestDestinations: DraftDestination[];
  /** Scrolls with the list. It is hidden during a search, so that the results fit above the keyboard. */
  header?: ReactNode;
  firstSection?: RosterSection;
  /** Null outside of a search. */
  searchText: string | null;
  onChangeSearchText: (searchText: string | null) => void;
}

/** The title of `section`, or with `member` one of its rows. */
interface ListItem {
  section: RosterSection;
  member?: RosterMember;
}

function SectionTitle({ section, onAddAll }: { section: RosterSection; onAddAll: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.sectionTitle}>
      <Column fill>
        <Text role="heading" variant="label" color="textSecondary">
          {section.title}
        </Text>
      </Column>
      {section.canAddAll && <TextButton label={t('startGame.roster.addAll')} onPress={onAddAll} />}
    </Row>
  );
}

/** The searchable list of everyone who can join `draft`. */
export function RosterList(props: RosterListProps): ReactNode {
  const { draft, groups, guestDestinations, onAdd, header, firstSection, searchText, onChangeSearchText } = props;
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { fontScale } = useWindowDimensions();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useRosterSections(draft, searchText ?? '', firstSection).flatMap<ListItem>(section => [
    { section },
    ...section.members.map(member => ({ section, member })),
  ]);

  function addParticipants(participants: Participant[], destination: DraftDestination): void {
    if (participants.length > getRemainingCapacity(draft)) {
      showToast({ tone: 'error', message: t('startGame.playerLimit', LIMITS.game) });
      return;
    }
    haptics.playHaptic('selection');
    onAdd(participants, destination);
    if (searchText) {
      onChangeSearchText('');
    }
  }

  function startSearch(): void {
    onChangeSearchText(searchText ?? '');
    listRef.current?.scrollToTop({ animated: false });
  }

  function endSearch(): void {
    Keyboard.dismiss();
    onChangeSearchText(null);
  }

  function renderItem({ section, member }: ListItem): ReactElement {
    if (!member) {
      return <SectionTitle section={section} onAddAll={() => addParticipants(section.members, 'smallerTeam')} />;
    }
    return (
      <CardRow index={section.members.indexOf(member)} rowCount={section.members.length}>
        <RosterRow
          member={member}
          isNewGuest={section.isNewGuest}
          groups={groups}
          onAdd={group => addParticipants([member], group)}
        />
      </CardRow>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ section, member }, index) => member?.id ?? `${section.title}:${index}`}
      getItemType={({ member }) => (member ? 'member' : 'title')}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        <Column gap="sm">
          {searchText === null && header}
          <Row wrap={searchText === null} gap="sm">
            <Column style={[styles.search, { flexBasis: MIN_SEARCH_WIDTH * fontScale }]}>
              <SearchBox
                label={t('startGame.roster.search')}
                placeholder={t('startGame.roster.shortSearch')}
                value={searchText ?? ''}
                autoCapitalize="words"
                onChangeText={onChangeSearchText}
                onFocus={startSearch}
              />
            </Column>
            {searchText === null ? (
              <AddGuestButton draft={draft} destinations={guestDestinations} onAdd={onAdd} />
            ) : (
              <TextButton label={t('common.done')} onPress={endSearch} />
            )}
          </Row>
        </Column>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {searchText ? (
            <SearchStatus searchText={searchText} isEmpty={items.length === 0} />
          ) : (
            <RosterStatus isEmpty={items.length === 0} />
          )}
          <ScrollInset />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  // Takes the free space of its line. The guest button grows only once it has wrapped onto its own.
  search: { flexGrow: 1000, flexShrink: 1 },
  sectionTitle: { minHeight: sizes.touchTarget },
  footer: { paddingVertical: spacing.md },
});
