import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { ColorPair } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

interface TileCardProps {
  icon: IconName;
  colors?: ColorPair;
  title: string;
  description: string;
  right?: ReactNode;
  /** Content below the title row. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that leads with an icon tile, a title and one sentence. */
export function TileCard({
  icon,
  colors,
  title,
  description,
  right,
  children,
  style,
}: TileCardProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.row}>
        {!isNarrow && <IconTile icon={icon} colors={colors} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary">{description}</Text>
        </View>
        {right}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
