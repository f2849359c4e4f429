import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

/** The position of a shape's origin in the scene, and its scale. */
interface Placement {
  x: number;
  y: number;
  scale?: number;
}

function toTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

/** The origin is the centre. */
export function Sun(placement: Placement): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={toTransform(placement)} fill={colors.sun}>
      <Circle r={29} opacity={0.28} />
      <Circle r={20} />
    </G>
  );
}

/** The origin is the left end of the base. */
export function Cloud(placement: Placement): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Path
      transform={toTransform(placement)}
      d="M8 0a8 8 0 0 1 0-16h1a13 13 0 0 1 25-2a9 9 0 0 1 3 18z"
      fill={colors.paper}
    />
  );
}

/** The origin is the foot of the stem. */
export function Sprout(placement: Placement): ReactElement {
  const { pastels } = useAppTheme();
  return (
    <G transform={toTransform(placement)} fill={pastels.teal.ink}>
      <Path d="M0 0v-16" stroke={pastels.teal.ink} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M0-14c0-9 6-14 15-14c0 9-6 14-15 14z" />
      <Path d="M0-9c0-7-5-11-12-11c0 7 5 11 12 11z" opacity={0.7} />
    </G>
  );
}

/** The origin is the centre. */
export function CheckMark(placement: Placement): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={toTransform(placement)}>
      <Circle r={10} fill={colors.primary} />
      <Path
        d="M-4.5 0l3 3.5l6-7"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

/** Three steps, 132 wide and 78 high. The origin is the bottom left corner. */
export function Staircase(placement: Placement): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Path
      transform={toTransform(placement)}
      d="M10 0q-10 0-10-10v-6q0-10 10-10h28q6 0 6-6v-10q0-10 10-10h28q6 0 6-6v-10q0-10 10-10h24q10 0 10 10v58q0 10-10 10z"
      fill={colors.accent}
    />
  );
}

export function Backdrop({ fill }: { fill: string }): ReactElement {
  return (
    <Path d="M18 84C14 40 52 8 102 8s86 26 82 74c-3 38-34 52-84 52S21 120 18 84z" fill={fill} />
  );
}
