import { type Category, categoryValues } from '@/api/generated/schema';
import type { MapColors } from '@/device/mapMessages';

import {
  type Colors,
  createCategoryColors,
  darkColors,
  darkPastels,
  lightColors,
  lightPastels,
  type Pastels,
} from './colors';

type BaseMapColors = Pick<
  MapColors,
  'land' | 'neighborLand' | 'urbanArea' | 'water' | 'road' | 'interstate' | 'boundary'
>;

const LIGHT_BASE_MAP: BaseMapColors = {
  land: '#F7F9F4',
  neighborLand: '#E9EDEE',
  urbanArea: '#EFECE4',
  water: '#C5E4F5',
  road: '#D5D9DA',
  interstate: '#F2CD94',
  boundary: '#B9C7D1',
};

const DARK_BASE_MAP: BaseMapColors = {
  land: '#18252F',
  neighborLand: '#131C24',
  urbanArea: '#202F3B',
  water: '#0A2C42',
  road: '#364857',
  interstate: '#6B5A3C',
  boundary: '#46596A',
};

function createMapColors(baseMap: BaseMapColors, colors: Colors, pastels: Pastels): MapColors {
  const categoryColors = createCategoryColors(pastels);
  const pinEntries = categoryValues.map((category) => [category, categoryColors[category].ink]);
  return {
    ...baseMap,
    label: colors.onSurface,
    minorLabel: colors.onSurfaceVariant,
    highlight: colors.primary,
    cluster: colors.onSurface,
    onMarker: colors.surface,
    pins: Object.fromEntries(pinEntries) as Record<Category, string>,
  };
}

export const lightMapColors = createMapColors(LIGHT_BASE_MAP, lightColors, lightPastels);
export const darkMapColors = createMapColors(DARK_BASE_MAP, darkColors, darkPastels);
