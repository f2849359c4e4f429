import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Category } from '@/api/generated/schema';
import { FilterChip } from '@/components/FilterChip';
import { IconButton } from '@/components/IconButton';
import { ResourceMap } from '@/components/ResourceMap/ResourceMap';
import { Text } from '@/components/Text';
import type { MapPin } from '@/device/mapView';
import type { DirectoryEntry } from '@/domain/directoryResults';
import { getCoordinates } from '@/domain/resources';
import { useFontScale } from '@/hooks/useFontScale';
import { useScreenInsets } from '@/hooks/useScreenInsets';

import { DraggableSheet } from './DraggableSheet';
import { CategoryChips, ChipScroller, CountyAndVeteranChips } from './FilterChips';
import { Notices } from './Notices';
import { ResultCount } from './ResultCount';
import { ResultList } from './ResultList';
import { ResultRow } from './ResultRow';
import { useStyles } from './styles';
import type { Directory } from './types';

const MIN_WINDOW_HEIGHT_FOR_TWO_CHIP_ROWS = 720;
const CONTROL_ROW_HEIGHT = 64;
const SHEET_HEADER_HEIGHT = 76;
const MIDDLE_STOP_INDEX = 1;
const MIDDLE_STOP_RATIO = 0.38;

function toPins(entries: DirectoryEntry[], selectedCategory: Category | null): MapPin[] {
  return entries.flatMap(({ resource }) => {
    const coordinates = getCoordinates(resource);
    const category = selectedCategory ?? resource.categories[0];
    const { id, name } = resource;
    return coordinates && category ? [{ id, name, category, ...coordinates }] : [];
  });
}

interface DirectoryMapProps {
  directory: Directory;
  onShowList: () => void;
}

export function DirectoryMap({ directory, onShowList }: DirectoryMapProps): ReactElement {
  const { t } = useTranslation('directory');
  const styles = useStyles();
  const insets = useScreenInsets();
  const windowHeight = useWindowDimensions().height;
  const hasTwoChipRows = windowHeight / useFontScale() >= MIN_WINDOW_HEIGHT_FOR_TWO_CHIP_ROWS;
  // The map frames the county before the first layout event, so both start from an estimate.
  const [areaHeight, setAreaHeight] = useState(windowHeight - insets.top - CONTROL_ROW_HEIGHT);
  const [chipsHeight, setChipsHeight] = useState(CONTROL_ROW_HEIGHT * (hasTwoChipRows ? 2 : 1));
  const [stopIndex, setStopIndex] = useState(MIDDLE_STOP_INDEX);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { county, filters, onChangeFilters, query, selection } = directory;

  const entries = query.results?.primary ?? [];
  const pins = toPins(entries, filters.category);
  const noPinCount = entries.length - pins.length;
  const selectedEntries = entries.filter(({ resource }) => selectedIds.includes(resource.id));

  // The sheet extends behind the tab bar, so each stop includes the bottom inset.
  const collapsedHeight = insets.bottom + SHEET_HEADER_HEIGHT;
  const middleHeight = insets.bottom + (areaHeight - insets.bottom) * MIDDLE_STOP_RATIO;
  const stopHeights = [collapsedHeight, middleHeight, areaHeight - chipsHeight].map((height) =>
    Math.max(height, collapsedHeight),
  );

  function selectPins(pinIds: string[]): void {
    setSelectedIds(pinIds);
    if (pinIds.length > 0) setStopIndex(MIDDLE_STOP_INDEX);
  }

  const sheetHeader =
    selectedEntries.length > 0 ? (
      <>
        <IconButton
          icon="arrow-left"
          label={t('map.clearSelection')}
          onPress={() => selectPins([])}
        />
        <Text variant="heading" aria-live="polite" style={styles.fill}>
          {t('map.selected', { count: selectedEntries.length })}
        </Text>
      </>
    ) : (
      <View style={styles.fill}>
        <ResultCount directory={directory} variant="bodyStrong" />
        {noPinCount > 0 && <Text variant="secondary">{t('map.noPin', { count: noPinCount })}</Text>}
      </View>
    );

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
    >
      <ResourceMap
        pins={pins}
        county={county}
        selectedPinId={selectedEntries[0]?.resource.id ?? null}
        userPosition={selection.position}
        insets={{ top: chipsHeight, bottom: stopIndex === 0 ? collapsedHeight : middleHeight }}
        onSelectPins={selectPins}
        onLocate={selection.locate}
        onShowList={onShowList}
      />
      <View
        style={styles.floatingChips}
        onLayout={({ nativeEvent }) => setChipsHeight(nativeEvent.layout.height)}
      >
        <ChipScroller>
          {query.isSearch && (
            <FilterChip
              role="button"
              isSelected
              icon="magnify"
              trailingIcon="close"
              label={filters.text}
              aria-label={t('search.remove', { text: filters.text })}
              onPress={() => onChangeFilters({ text: '' })}
            />
          )}
          <CountyAndVeteranChips directory={directory} />
          {!hasTwoChipRows && <CategoryChips directory={directory} />}
        </ChipScroller>
        {hasTwoChipRows && (
          <ChipScroller>
            <CategoryChips directory={directory} />
          </ChipScroller>
        )}
      </View>
      <DraggableSheet
        stopHeights={stopHeights}
        stopIndex={stopIndex}
        onChangeStop={setStopIndex}
        header={sheetHeader}
      >
        {selectedEntries.length > 0 ? (
          <ScrollView
            contentContainerStyle={[styles.selection, { paddingBottom: insets.contentBottom }]}
          >
            {selectedEntries.map((entry) => (
              <ResultRow
                key={entry.resource.id}
                {...entry}
                county={county}
                category={filters.category}
                coordinatedEntry={query.coordinatedEntry}
              />
            ))}
          </ScrollView>
        ) : (
          // The key returns the list to its top when the results change.
          <ResultList
            key={JSON.stringify([county, filters])}
            directory={directory}
            header={<Notices directory={directory} />}
          />
        )}
      </DraggableSheet>
    </View>
  );
}
