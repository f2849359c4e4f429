import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorPair } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { joinLabels } from './joinLabels';
import { ScalePressable } from './ScalePressable';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon: IconName;
  /** An entry of `theme.pastels` or `theme.categories`. Defaults to blue. */
  colors?: ColorPair;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** A tile puts the icon above the title, for a two-column grid. Large text gets a row with no icon. */
  layout?: 'row' | 'tile';
  style?: StyleProp<ViewStyle>;
}

export function ChoiceCard({
  title,
  description,
  icon,
  colors,
  isSelected,
  onPress,
  role = 'radio',
  layout: preferredLayout = 'row',
  style,
}: ChoiceCardProps): ReactElement {
  const theme = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const layout = isLargeText ? 'row' : preferredLayout;
  const { tint, ink } = colors ?? theme.pastels.blue;
  const borderColor = isSelected ? theme.colors.primary : tint;
  return (
    <ScalePressable
      role={role}
      scale="row"
      aria-label={joinLabels(title, description)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.card, styles[layout], { backgroundColor: tint, borderColor }, style]}
    >
      {!isLargeText && (
        <IconTile
          icon={icon}
          size={layout === 'tile' ? 36 : undefined}
          colors={{ tint: theme.colors.surface, ink }}
        />
      )}
      <View style={layout === 'row' && styles.rowTexts}>
        <Text variant="bodyStrong">{title}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
      <View style={layout === 'tile' && styles.tileMark}>
        <SelectionMark shape={role} isSelected={isSelected} />
      </View>
    </ScalePressable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg - 2,
    borderWidth: 2,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowTexts: { flex: 1, gap: spacing.xxs },
  tile: { gap: spacing.xs + spacing.xxs, paddingVertical: spacing.md },
  tileMark: { position: 'absolute', top: spacing.lg, right: spacing.lg },
}));
