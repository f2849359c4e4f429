import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/createStyles';
import { useAppTheme } from '@/theme/useAppTheme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  shape: 'checkbox' | 'radio';
  isSelected: boolean;
}

/** The drawing of a checkbox or radio button. The enclosing control exposes its state. */
export function SelectionMark({ shape, isSelected }: SelectionMarkProps): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isSelected && styles.selected]}>
      {isSelected && shape === 'radio' && <View style={styles.dot} />}
      {isSelected && shape === 'checkbox' && (
        <Icon name="check-bold" size={18} color={colors.onPrimary} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checkbox: { borderRadius: radii.checkbox, borderCurve: 'continuous' },
  radio: { borderRadius: radii.pill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.onPrimary },
}));
