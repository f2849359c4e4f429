import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import { ReferralCard } from '@/components/ReferralCard';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { DirectoryEntry } from '@/domain/directoryResults';
import { useScreenInsets } from '@/hooks/useScreenInsets';

import { EmptyResults } from './EmptyResults';
import { LoadError } from './LoadError';
import { ResultRow } from './ResultRow';
import { ServingGroupHeader } from './ServingGroupHeader';
import { useStyles } from './styles';
import type { Directory } from './types';

const SERVING_HEADER = 'servingHeader';
type Item = DirectoryEntry | typeof SERVING_HEADER;

interface ResultListProps extends Pick<FlatListProps<Item>, 'refreshControl'> {
  directory: Directory;
  header?: ReactNode;
}

/** The virtualized results with their loading, error and empty states. */
export function ResultList({ directory, header, refreshControl }: ResultListProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [isServingExpanded, setIsServingExpanded] = useState(false);
  const { county, filters, query } = directory;
  const { primary = [], serving = [] } = query.results ?? {};
  const isEmpty = query.results?.primary.length === 0;

  const items: Item[] = [...primary];
  if (serving.length > 0) items.push(SERVING_HEADER);
  if (isServingExpanded || isEmpty) items.push(...serving);

  function renderItem({ item }: { item: Item }): ReactElement {
    return (
      <View style={styles.item}>
        {item === SERVING_HEADER ? (
          <ServingGroupHeader
            county={county}
            count={serving.length}
            isExpanded={isServingExpanded}
            onToggle={isEmpty ? undefined : () => setIsServingExpanded(!isServingExpanded)}
          />
        ) : (
          <ResultRow
            {...item}
            county={county}
            category={filters.category}
            coordinatedEntry={query.coordinatedEntry}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={items}
      keyExtractor={(item) => (item === SERVING_HEADER ? item : item.resource.id)}
      renderItem={renderItem}
      initialNumToRender={8}
      maxToRenderPerBatch={3}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.list, { paddingBottom: insets.contentBottom }]}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          {header}
          {isEmpty && <EmptyResults directory={directory} />}
          {query.error && <LoadError directory={directory} />}
          {!query.results && !query.error && <SkeletonRows rowCount={4} />}
        </View>
      }
      ListFooterComponent={primary.length > 0 || query.error ? <ReferralCard /> : undefined}
    />
  );
}
