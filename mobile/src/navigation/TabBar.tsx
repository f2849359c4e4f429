import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { SlidingIndicator } from '@/components/SlidingIndicator';
import { Text } from '@/components/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getBottomBarOffset } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Today: { selected: 'calendar-check', unselected: 'calendar-check-outline' },
  Plans: { selected: 'clipboard-text', unselected: 'clipboard-text-outline' },
  Directory: { selected: 'map-marker', unselected: 'map-marker-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

/** Fades the page out behind the capsule, so that no text shows around it. */
function PageFade(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="pageFade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#pageFade)" />
      </Svg>
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View
      pointerEvents="box-none"
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: getBottomBarOffset(insets.bottom) },
      ]}
    >
      <PageFade />
      <View role="tablist" testID="tab-bar" style={styles.capsule}>
        <SlidingIndicator selectedIndex={state.index} segmentCount={state.routes.length} />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(name, route.params);
          }

          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={selectTab}
              style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            >
              <Icon
                name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
                color={colors[color]}
              />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ border, colors, radii, shadow, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  narrowContainer: { paddingHorizontal: spacing.xs },
  capsule: {
    ...border,
    ...shadow,
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.6 },
}));
