import { type RefObject, useEffect, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { SectionKey } from '@/domain/planSections';

import type { Row } from './rows';

const RETRY_DELAY_MS = 50;

type ListCallbacks = Required<
  Pick<FlatListProps<Row>, 'onViewableItemsChanged' | 'onScrollBeginDrag' | 'onScrollToIndexFailed'>
>;

interface SectionScroll {
  listCallbacks: ListCallbacks;
  visibleSectionKey: SectionKey | undefined;
  /** `viewOffset` is the height of the sticky bar that covers the top of the list. */
  scrollToSection: (sectionKey: SectionKey, viewOffset: number) => void;
}

/** Tracks the section at the top of the list, and scrolls to rows that may not be rendered yet. */
export function useSectionScroll(
  listRef: RefObject<FlatList<Row> | null>,
  rows: readonly Row[],
): SectionScroll {
  const isReducedMotion = useReducedMotion();
  const [viewableKeys, setViewableKeys] = useState<SectionKey[]>([]);
  const [requestedKey, setRequestedKey] = useState<SectionKey>();
  const viewOffsetRef = useRef(0);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  function scrollToRow(index: number, viewOffset: number): void {
    clearTimeout(retryTimerRef.current);
    viewOffsetRef.current = viewOffset;
    listRef.current?.scrollToIndex({ index, viewOffset, animated: !isReducedMotion });
  }

  function scrollToSection(sectionKey: SectionKey, viewOffset: number): void {
    setRequestedKey(sectionKey);
    scrollToRow(
      rows.findIndex(({ key }) => key === sectionKey),
      viewOffset,
    );
  }

  // Held in state because FlatList does not accept a new onViewableItemsChanged.
  const [onViewableItemsChanged] = useState<ListCallbacks['onViewableItemsChanged']>(() => {
    const handleChange: ListCallbacks['onViewableItemsChanged'] = ({ viewableItems }) => {
      setViewableKeys(viewableItems.flatMap(({ item }) => item.sectionKey ?? []));
    };
    return handleChange;
  });

  const onScrollToIndexFailed: ListCallbacks['onScrollToIndexFailed'] = (failure) => {
    const { index, averageItemLength } = failure;
    // Scrolling to the estimated offset makes the list render and measure further rows.
    listRef.current?.scrollToOffset({ offset: averageItemLength * index, animated: false });
    retryTimerRef.current = setTimeout(
      () => scrollToRow(index, viewOffsetRef.current),
      RETRY_DELAY_MS,
    );
  };

  // The first viewable row lies under the sticky bar.
  const topKey = viewableKeys[1] ?? viewableKeys[0];
  return {
    listCallbacks: {
      onViewableItemsChanged,
      onScrollBeginDrag: () => setRequestedKey(undefined),
      onScrollToIndexFailed,
    },
    // A short last section cannot scroll to the top, so a requested section takes precedence.
    visibleSectionKey: viewableKeys.find((key) => key === requestedKey) ?? topKey,
    scrollToSection,
  };
}
