import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAvoidingView,
  type ScrollViewInstance,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import { useScreenInsets } from '@/hooks/useScreenInsets';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import { ActionBar } from './ActionBar';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { RefreshControl } from './RefreshControl';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const MARGINS = { list: spacing.lg, form: spacing.xl, wide: spacing.xxl } as const;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Fixed content below the title row. */
  header?: ReactNode;
  /** Fixed content at the bottom. It stays above the keyboard. */
  footer?: ReactNode;
  margin?: keyof typeof MARGINS;
  /** When false, `children` fill the screen with no padding, as a virtualized list needs. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen: safe areas, header, scrolling, keyboard avoidance and action bar. */
export function Screen({
  children,
  header,
  footer,
  margin = 'list',
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingHorizontal = MARGINS[margin];
  const hasTitleRow = Boolean(headerProps.title ?? headerProps.onBack ?? headerProps.right);
  const paddingBottom = footer ? spacing.xxl : insets.contentBottom;
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ paddingTop: insets.top, paddingHorizontal }}>
        {hasTitleRow && <ScreenHeader {...headerProps} />}
        {header}
        {isScrolled && hasTitleRow && <View style={styles.divider} />}
      </View>
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.sm)}
          contentContainerStyle={[
            styles.content,
            { paddingHorizontal, paddingBottom },
            contentStyle,
          ]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />
          }
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <ActionBar margin={paddingHorizontal}>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.sm },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.outlineVariant,
  },
  fill: { flex: 1 },
}));
