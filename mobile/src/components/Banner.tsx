import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFontScale } from '@/hooks/useFontScale';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { joinLabels } from './joinLabels';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

/** The action moves below the message when the message would be narrower than this. */
const MIN_MESSAGE_WIDTH = 180;

const TONE_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that screen readers announce when it appears. */
export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { tones } = useAppTheme();
  const styles = useStyles();
  const fontScale = useFontScale();
  const { tint, ink } = tones[tone];
  useAnnouncement(joinLabels(title, message));
  return (
    <View style={[styles.banner, { backgroundColor: tint }, style]}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.content, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={ink} />
        <View style={styles.texts}>
          {!!title && (
            <Text variant="bodyStrong" style={{ color: ink }}>
              {title}
            </Text>
          )}
          <Text variant={title ? 'secondary' : 'label'} style={{ color: ink }}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <ScalePressable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" style={[styles.actionLabel, { color: ink }]}>
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  // The touch target overlaps the padding, so that a wrapped action stays close to the message.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  actionLabel: { textAlign: 'center', textDecorationLine: 'underline' },
}));
