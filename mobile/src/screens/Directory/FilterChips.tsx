import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { categoryValues } from '@/api/generated/schema';
import { categoryIcons } from '@/components/categoryIcons';
import { FilterChip } from '@/components/FilterChip';

import { useStyles } from './styles';
import type { Directory } from './types';

export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chipScrollerContent}
    >
      {children}
    </ScrollView>
  );
}

export function CountyAndVeteranChips({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const { county, filters, onChangeFilters, selection } = directory;
  return (
    <>
      <FilterChip
        role="button"
        icon="map-marker-outline"
        trailingIcon="chevron-down"
        label={t('common:county.name', { county })}
        aria-label={t('filters.county', { county })}
        onPress={selection.openPicker}
      />
      <FilterChip
        icon={filters.isVeteranOnly ? 'check' : 'shield-star-outline'}
        label={t('filters.veteran')}
        isSelected={filters.isVeteranOnly}
        onPress={() => onChangeFilters({ isVeteranOnly: !filters.isVeteranOnly })}
      />
    </>
  );
}

export function CategoryChips({ directory }: { directory: Directory }): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const styles = useStyles();
  const { filters, onChangeFilters } = directory;
  return (
    <View role="radiogroup" aria-label={t('filters.categories')} style={styles.chipRow}>
      <FilterChip
        role="radio"
        label={t('filters.allCategories')}
        isSelected={filters.category === null}
        onPress={() => onChangeFilters({ category: null })}
      />
      {categoryValues.map((category) => (
        <FilterChip
          key={category}
          role="radio"
          icon={categoryIcons[category]}
          label={t(`common:categories.${category}.short`)}
          isSelected={filters.category === category}
          onPress={() =>
            onChangeFilters({ category: filters.category === category ? null : category })
          }
        />
      ))}
    </View>
  );
}
