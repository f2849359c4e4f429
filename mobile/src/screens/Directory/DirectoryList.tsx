import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@/api/resources/useResourceSearch';
import { Button } from '@/components/Button';
import { SearchField } from '@/components/SearchField';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppTheme } from '@/theme/useAppTheme';

import { CategoryChips, ChipScroller, CountyAndVeteranChips } from './FilterChips';
import { Notices } from './Notices';
import { ResultCount } from './ResultCount';
import { ResultList } from './ResultList';
import { useStyles } from './styles';
import type { Directory } from './types';

export function DirectoryList({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation('directory');
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { filters, onChangeFilters, query, selection } = directory;

  function refreshResults(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  // The controls scroll with the results: fixed, they would fill a small phone.
  const header = (
    <>
      <SearchField
        label={t('search.label')}
        placeholder={isLargeText ? undefined : t('search.placeholder')}
        value={filters.text}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={(text) => onChangeFilters({ text })}
      />
      <View style={styles.chipRows}>
        <ChipScroller>
          <CountyAndVeteranChips directory={directory} />
        </ChipScroller>
        <ChipScroller>
          <CategoryChips directory={directory} />
        </ChipScroller>
      </View>
      <Notices directory={directory} />
      {!!query.results?.primary.length && (
        <View style={[styles.countRow, isLargeText && styles.wrappingCountRow]}>
          <ResultCount
            directory={directory}
            variant="label"
            color="onSurfaceVariant"
            style={styles.count}
          />
          {!selection.position && selection.location.status === 'idle' && (
            <Button
              isCompact
              variant="text"
              label={t('location.showDistances')}
              onPress={selection.locate}
              style={isLargeText && styles.wrappedDistanceButton}
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <ResultList
      directory={directory}
      header={header}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshResults}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
    />
  );
}
