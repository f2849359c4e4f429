import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type County, countyValues } from '@/api/generated/schema';
import { getBottomBarOffset } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Illustration } from './illustrations/Illustration';
import { ScalePressable } from './ScalePressable';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface CountyListProps {
  value: County | null | undefined;
  onSelect: (county: County) => void;
  /** Content above the list, such as a location button or a banner. */
  header?: ReactNode;
}

interface CountyPickerSheetProps extends CountyListProps {
  isVisible: boolean;
  title?: string;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function findCountySections(query: string): { title: string; data: County[] }[] {
  const normalizedQuery = normalizeName(query);
  const counties = countyValues.filter(
    (county) =>
      normalizeName(county).includes(normalizedQuery) ||
      normalizeName(`${county} County`).startsWith(normalizedQuery),
  );
  const initials = [...new Set(counties.map((county) => county.charAt(0)))];
  return initials.map((title) => ({
    title,
    data: counties.filter((county) => county.startsWith(title)),
  }));
}

function CountyList({ value, onSelect, header }: CountyListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const paddingBottom = getBottomBarOffset(useSafeAreaInsets().bottom);
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('county.search')} value={query} onChangeText={setQuery} />
      </View>
      <SectionList
        sections={findCountySections(query)}
        keyExtractor={(county) => county}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          header && !query ? <View style={styles.header}>{header}</View> : undefined
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<Illustration name="search" width={160} />}
            title={t('county.noMatchTitle')}
            message={t('county.noMatchMessage')}
          />
        }
        renderSectionHeader={({ section }) => (
          <Text variant="heading" color="primary" style={styles.initial}>
            {section.title}
          </Text>
        )}
        renderItem={({ item: county }) => (
          <ScalePressable
            role="radio"
            scale="row"
            aria-label={county}
            aria-checked={county === value}
            onPress={() => onSelect(county)}
            style={[styles.row, county === value && styles.selectedRow]}
          >
            <Text variant={county === value ? 'bodyStrong' : 'body'}>{county}</Text>
            {county === value && <Icon name="check-bold" size={20} color={colors.primary} />}
          </ScalePressable>
        )}
      />
    </>
  );
}

export function CountyPickerSheet({
  isVisible,
  title,
  onClose,
  onSelect,
  ...listProps
}: CountyPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={title ?? t('county.title')}
      isScrollable={false}
      onClose={onClose}
    >
      <CountyList
        onSelect={(county) => {
          onSelect(county);
          onClose();
        }}
        {...listProps}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  search: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  list: { paddingHorizontal: spacing.xl },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  initial: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
}));
