import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStyles } from '@/theme/createStyles';

import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that separates its children with dividers. Each row supplies its own padding. */
export function RowGroup({ children, style }: RowGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
}));
