import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { Milestone } from '@/domain/milestones';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createStyles } from '@/theme/createStyles';
import { motion, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { joinLabels } from '../joinLabels';
import { Text } from '../Text';

const ICONS: Record<Milestone['scope'], IconName> = {
  step: 'check-bold',
  section: 'flag-variant',
  plan: 'weather-sunset-up',
};

export function MilestoneCard({ milestone }: { milestone: Milestone }): ReactElement {
  const { t } = useTranslation(['plan', 'common']);
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { scope, sectionKey, doneCount, stepCount } = milestone;
  const values = { section: t(`common:phases.${sectionKey}`), doneCount, stepCount };
  const title = t(`milestones.${scope}.title`, values);
  const message = t(`milestones.${scope}.message`, values);
  useAnnouncement(joinLabels(title, message));

  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => progress.set(withSpring(1, motion.sheetSpring)), [progress]);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.xl }],
  }));

  const isPlan = scope === 'plan';
  return (
    <Animated.View accessible role="status" style={[styles.card, entranceStyle]}>
      {!isLargeText && (
        <IconTile
          icon={ICONS[scope]}
          size={isPlan ? 64 : 48}
          colors={{ tint: colors.success, ink: colors.successContainer }}
        />
      )}
      <View style={styles.texts}>
        <Text variant={isPlan ? 'title' : 'heading'} isHeading={false}>
          {title}
        </Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, shadow }) => ({
  card: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.success,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
    backgroundColor: colors.successContainer,
  },
  texts: { flex: 1 },
}));
