import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorPair, Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Overrides `tone`. */
  colors?: ColorPair;
}

export function Tag({ label, icon, tone = 'neutral', colors }: TagProps): ReactElement {
  const { tones } = useAppTheme();
  const styles = useStyles();
  const { tint, ink } = colors ?? tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tag: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
