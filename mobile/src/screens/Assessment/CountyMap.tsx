import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { County } from '@/api/generated/schema';
import { decodeOutline, getCountyBounds, type Outline, OUTLINES } from '@/domain/countyOutlines';
import { useAppTheme } from '@/theme/useAppTheme';

const BOUNDS = getCountyBounds(null);
const WIDTH = 700;
const UNITS_PER_LNG_DEGREE = WIDTH / (BOUNDS.east - BOUNDS.west);
const UNITS_PER_LAT_DEGREE = UNITS_PER_LNG_DEGREE / Math.cos((BOUNDS.south * Math.PI) / 180);
const HEIGHT = Math.ceil((BOUNDS.north - BOUNDS.south) * UNITS_PER_LAT_DEGREE);

/** Vertices that round to the same point are merged, which keeps the path short. */
function buildPath(outlines: readonly Outline[]): string {
  const rings = outlines.map((outline) =>
    decodeOutline(outline)
      .map(({ lat, lng }) => {
        const x = Math.round((lng - BOUNDS.west) * UNITS_PER_LNG_DEGREE);
        const y = Math.round((BOUNDS.north - lat) * UNITS_PER_LAT_DEGREE);
        return `${x},${y}`;
      })
      .filter((point, index, points) => point !== points[index - 1]),
  );
  return rings.map((points) => `M${points.join(' ')}Z`).join('');
}

let statePath: string | undefined;

function getStatePath(): string {
  statePath ??= buildPath(OUTLINES.filter((outline) => outline.county !== null));
  return statePath;
}

/** Decorative: shows where `county` lies, so that a wrong choice is easy to notice. */
export function CountyMap({ county }: { county: County | undefined }): ReactElement {
  const { colors, pastels } = useAppTheme();
  const countyPath = buildPath(OUTLINES.filter((outline) => outline.county === county));
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={getStatePath()} fill={pastels.blue.tint} stroke={colors.background} />
        {county && <Path d={countyPath} fill={colors.primary} />}
      </Svg>
    </View>
  );
}
