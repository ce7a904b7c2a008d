import { useEffect, useState } from 'react';
import type { ListedHighlight } from '@data/highlights/listedHighlights';
import { useHighlights } from '@data/highlights/queries';
import type { PagedQuery } from '@data/query/usePagedQuery';
import { findSelectedIndex, type HighlightSelection, type HighlightSource } from '@domain/highlights';
import { getVisibleData } from '@ui/shared/components';

/** The next page loads when at most this many highlights follow the current one. */
const PREFETCH_DISTANCE = 3;

export interface HighlightPager {
  query: PagedQuery<ListedHighlight>;
  /** Undefined while the list is unavailable or empty. */
  highlight: ListedHighlight | undefined;
  index: number;
  loadedCount: number;
  hasPrevious: boolean;
  hasNext: boolean;
  showPrevious: () => void;
  showNext: () => void;
}

export function useHighlightPager(source: HighlightSource, initialHighlightId: string): HighlightPager {
  const query = useHighlights(source);
  const highlights = getVisibleData(query) ?? [];
  const [selection, setSelection] = useState<HighlightSelection>({ id: initialHighlightId, index: 0 });
  const index = findSelectedIndex(highlights, selection);
  const highlight = highlights[index];
  const remainingCount = highlights.length - 1 - index;
  const { hasNextPage, fetchNextPage } = query;

  function selectIndex(newIndex: number): void {
    const id = highlights[newIndex]?.id;
    if (id !== undefined) {
      setSelection({ id, index: newIndex });
    }
  }

  // A pin reorders the list, and a deletion shortens it.
  if (highlight?.id !== selection.id || index !== selection.index) {
    selectIndex(index);
  }

  useEffect(() => {
    if (hasNextPage && remainingCount <= PREFETCH_DISTANCE) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [hasNextPage, remainingCount, fetchNextPage]);

  return {
    query,
    highlight,
    index,
    loadedCount: highlights.length,
    hasPrevious: index > 0,
    hasNext: remainingCount > 0,
    showPrevious: () => selectIndex(index - 1),
    showNext: () => selectIndex(index + 1),
  };
}
