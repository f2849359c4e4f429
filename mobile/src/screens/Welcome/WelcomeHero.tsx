import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Category } from '@/api/generated/schema';
import { categoryIcons } from '@/components/categoryIcons';
import { IconTile } from '@/components/IconTile';
import { Cloud, Sun } from '@/components/illustrations/shapes';
import { useAppTheme } from '@/theme/useAppTheme';

import { useStyles } from './styles';

const STEP_CATEGORIES: Category[] = ['housing', 'health', 'employment', 'recovery'];
const STEP_HEIGHT = 29;

/** A decorative staircase with a category icon on each step. */
export function WelcomeHero(): ReactElement {
  const { categories, colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.hero}>
      <View style={styles.sky}>
        <Svg width={200} height={100}>
          <Sun x={52} y={48} scale={1.1} />
          <Cloud x={56} y={74} />
          <Cloud x={136} y={40} scale={0.6} />
        </Svg>
      </View>
      {STEP_CATEGORIES.map((category, index) => (
        <View key={category} style={styles.stepColumn}>
          <IconTile
            icon={categoryIcons[category]}
            colors={{ tint: colors.paper, ink: categories[category].ink }}
            style={{ transform: [{ rotate: index % 2 === 0 ? '-7deg' : '6deg' }] }}
          />
          <View style={[styles.step, { height: STEP_HEIGHT * (index + 1) }]} />
        </View>
      ))}
    </View>
  );
}
