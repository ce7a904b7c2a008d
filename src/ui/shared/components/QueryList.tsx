import { useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '@data/query/usePagedQuery';
import { useRefreshControl, type Refetchable } from '../hooks/useRefreshControl';
import { spacing, useTheme } from '../theme';
import { CardRow } from './Card';
import { getVisibleData, QueryFallback, type QueryState } from './QueryContent';
import { ScrollContent } from './ScrollContent';
import { ScrollInsetContext } from './ScrollInset';
import { Skeleton } from './Skeleton';
import { TextButton } from './TextButton';

type Paging = Partial<Pick<PagedQuery<unknown>, 'hasNextPage' | 'isFetchingNextPage' | 'isFetchNextPageError'>> & {
  fetchNextPage?: () => Promise<unknown>;
};

interface QueryListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'numColumns'> {
  query: QueryState<Item[]> & Paging;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactNode;
  /** 'card' joins the rows into one card. With 'plain', each item draws its own frame and spacing. */
  layout?: 'card' | 'plain';
  /** Scrolls with the list. It remounts when the list becomes empty, so keep text inputs above the list. */
  header?: ReactNode;
  footer?: ReactNode;
  skeleton?: ReactNode;
  /** The queries of `header`, which pull to refresh also refetches. */
  otherQueries?: Refetchable[];
}

function NextPageStatus({ query }: { query: Paging }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />;
  }
  return (
    query.isFetchNextPageError && (
      <TextButton label={t('common.states.nextPageFailed')} onPress={() => void query.fetchNextPage?.()} />
    )
  );
}

/** A virtualized list over a query, with its states, pull to refresh and paging. */
export function QueryList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  layout = 'card',
  header,
  footer,
  skeleton = <Skeleton rowCount={6} />,
  otherQueries = [],
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const queries = [query, ...otherQueries];
  const refreshControl = useRefreshControl(queries);
  const paddingBottom = spacing.md + useContext(ScrollInsetContext);
  const items = getVisibleData(query);

  if (items === undefined || items.length === 0) {
    return (
      <ScrollContent queries={queries}>
        {header}
        {items ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollContent>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      void query.fetchNextPage?.();
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        layout === 'card' ? (
          <CardRow index={index} rowCount={items.length}>
            {renderItem(item, index)}
          </CardRow>
        ) : (
          renderItem(item, index)
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom }]}>
          <NextPageStatus query={query} />
          {footer}
        </View>
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // Anchoring would leave a new first row scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
