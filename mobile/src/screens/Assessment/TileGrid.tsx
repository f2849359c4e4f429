import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useStyles } from './styles';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface TileGridProps {
  role: 'radiogroup' | 'group';
  label: string;
  children: ReactNode;
}

/** Two columns of equal width, or one when the system text size is large. */
export function TileGrid({ role, label, children }: TileGridProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const cellStyle = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? styles.fullCell : styles.halfCell;
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}
