import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme/useAppTheme';

import { Backdrop, CheckMark, Cloud, Sprout, Staircase, Sun } from './shapes';

export function PlanScene(): ReactElement {
  const { colors, pastels } = useAppTheme();
  return (
    <>
      <Backdrop fill={pastels.blue.tint} />
      <Sun x={146} y={38} scale={0.85} />
      <G transform="rotate(-6 100 76)">
        <Rect x={56} y={22} width={88} height={108} rx={18} fill={colors.paper} />
        <Rect x={82} y={15} width={36} height={14} rx={7} fill={colors.accent} />
        {[54, 80, 106].map((y) => (
          <G key={y}>
            <Circle cx={78} cy={y} r={8} fill="none" stroke={colors.accent} strokeWidth={2.5} />
            <Rect x={94} y={y - 4} width={36} height={8} rx={4} fill={pastels.blue.tint} />
          </G>
        ))}
        <CheckMark x={78} y={54} />
      </G>
      <Sprout x={40} y={116} />
    </>
  );
}

export function RestScene(): ReactElement {
  const { colors, pastels } = useAppTheme();
  const stroke = { fill: 'none', strokeLinecap: 'round' } as const;
  return (
    <>
      <Backdrop fill={pastels.teal.tint} />
      <Sun x={142} y={42} scale={0.9} />
      <Cloud x={128} y={66} scale={0.85} />
      <Ellipse cx={90} cy={117} rx={42} ry={7} fill={colors.paper} />
      <Path d="M114 80h5a11 11 0 0 1 0 22h-7" stroke={colors.accent} strokeWidth={6} {...stroke} />
      <Path d="M68 70h42q6 0 6 6v20q0 22-22 22h-10q-22 0-22-22v-20q0-6 6-6z" fill={colors.accent} />
      <Path
        d="M80 60c-7-8 7-12 0-22M97 60c-7-8 7-12 0-22"
        stroke={pastels.teal.ink}
        strokeWidth={3}
        opacity={0.55}
        {...stroke}
      />
      <CheckMark x={89} y={93} />
    </>
  );
}

export function SearchScene(): ReactElement {
  const { colors, pastels } = useAppTheme();
  return (
    <>
      <Backdrop fill={pastels.lavender.tint} />
      <Sun x={50} y={42} scale={0.7} />
      <G transform="rotate(-5 100 88)">
        <Rect x={40} y={54} width={120} height={70} rx={18} fill={colors.paper} />
        <Path
          d="M60 106c14 0 14-24 28-24s14 22 36 16"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray={[0.5, 8]}
        />
        <Circle cx={59} cy={106} r={6} fill={colors.primary} />
      </G>
      <Path
        d="M130 94c-14-16-24-28-24-42a24 24 0 0 1 48 0c0 14-10 26-24 42z"
        fill={colors.accent}
      />
      <Circle cx={130} cy={52} r={9} fill={colors.paper} />
    </>
  );
}

export function FinishedScene(): ReactElement {
  const { colors, pastels } = useAppTheme();
  return (
    <>
      <Backdrop fill={pastels.yellow.tint} />
      <Sun x={68} y={50} />
      <Staircase x={34} y={132} />
      <Path d="M142 12h26l-6 10l6 10h-26z" fill={pastels.pink.ink} />
      <Path d="M142 53v-42" stroke={colors.onSurface} strokeWidth={3} strokeLinecap="round" />
      <CheckMark x={56} y={119} scale={0.85} />
      <CheckMark x={100} y={96} scale={0.85} />
      <CheckMark x={144} y={70} scale={0.85} />
      <Circle cx={116} cy={30} r={3} fill={pastels.lavender.ink} />
      <Circle cx={178} cy={46} r={3} fill={pastels.teal.ink} />
      <Circle cx={32} cy={82} r={3} fill={pastels.pink.ink} />
      <Circle cx={106} cy={56} r={2.5} fill={colors.accent} />
    </>
  );
}
