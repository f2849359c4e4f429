import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import type { MapScene } from '@/device/mapMessages';

export const TILE_SOURCE = 'tiles';
// The style has no glyph URL, so MapLibre draws these with the phone's own fonts.
export const REGULAR_FONT = ['system-ui', 'sans-serif'];
export const BOLD_FONT = ['Bold', ...REGULAR_FONT];

const fromTiles = (sourceLayer: string) => ({ source: TILE_SOURCE, 'source-layer': sourceLayer });

/** Returns a value that grows from `wideValue` at state level to `closeValue` at town level. */
function scaleByZoom(wideValue: number, closeValue: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 6, wideValue, 12, closeValue];
}

function buildAreaLayers({ colors }: MapScene): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.water } },
    {
      id: 'land',
      type: 'fill',
      ...fromTiles('states'),
      paint: { 'fill-color': ['match', ['get', 'state'], 'NC', colors.land, colors.neighborLand] },
    },
    {
      id: 'urban-areas',
      type: 'fill',
      ...fromTiles('urban_areas'),
      paint: { 'fill-color': colors.urbanArea },
    },
    { id: 'lakes', type: 'fill', ...fromTiles('lakes'), paint: { 'fill-color': colors.water } },
  ];
}

function buildLineLayers({ colors, county }: MapScene): LayerSpecification[] {
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return [
    {
      id: 'county-lines',
      type: 'line',
      ...fromTiles('counties'),
      layout,
      paint: { 'line-color': colors.boundary, 'line-width': scaleByZoom(0.4, 1.2) },
    },
    {
      id: 'state-roads',
      type: 'line',
      ...fromTiles('roads'),
      minzoom: 7.5,
      filter: ['in', ['get', 'class'], ['literal', ['State', 'Other']]],
      layout,
      paint: { 'line-color': colors.road, 'line-width': scaleByZoom(0.2, 2) },
    },
    {
      id: 'us-highways',
      type: 'line',
      ...fromTiles('roads'),
      minzoom: 6.5,
      filter: ['==', ['get', 'class'], 'Federal'],
      layout,
      paint: { 'line-color': colors.road, 'line-width': scaleByZoom(0.8, 4) },
    },
    {
      id: 'interstates',
      type: 'line',
      ...fromTiles('roads'),
      filter: ['==', ['get', 'class'], 'Interstate'],
      layout,
      paint: { 'line-color': colors.interstate, 'line-width': scaleByZoom(1, 5) },
    },
    {
      id: 'chosen-county',
      type: 'line',
      ...fromTiles('counties'),
      filter: ['==', ['get', 'name'], county ?? ''],
      layout,
      paint: { 'line-color': colors.highlight, 'line-width': scaleByZoom(1, 2) },
    },
  ];
}

/** Later layers win when labels collide. */
function buildLabelLayers({ colors, fontScale }: MapScene): LayerSpecification[] {
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1.5 };
  const population: ExpressionSpecification = ['get', 'population'];
  const rank: ExpressionSpecification = [
    '+',
    population,
    ['case', ['get', 'isCountySeat'], 2e4, 0],
  ];
  return [
    {
      id: 'road-labels',
      type: 'symbol',
      ...fromTiles('roads'),
      minzoom: 8.5,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 320,
        'text-field': ['get', 'label'],
        'text-font': REGULAR_FONT,
        'text-size': 12 * fontScale,
        'text-rotation-alignment': 'viewport',
        'text-padding': 16,
      },
      paint: { 'text-color': colors.minorLabel, ...halo },
    },
    {
      id: 'county-labels',
      type: 'symbol',
      ...fromTiles('county_labels'),
      minzoom: 7.5,
      layout: {
        'text-field': ['upcase', ['get', 'name']],
        'text-font': REGULAR_FONT,
        'text-size': 12 * fontScale,
        'text-letter-spacing': 0.12,
      },
      paint: { 'text-color': colors.minorLabel, ...halo },
    },
    {
      id: 'town-labels',
      type: 'symbol',
      ...fromTiles('towns'),
      filter: ['>=', rank, ['step', ['zoom'], 60_000, 7, 20_000, 8, 0]],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': BOLD_FONT,
        'text-size': ['step', population, 12 * fontScale, 50_000, 15 * fontScale],
        'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
        // Clears a marker that sits on the town's center.
        'text-radial-offset': 2,
        'text-padding': 3,
        'symbol-sort-key': ['-', rank],
      },
      paint: { 'text-color': colors.label, ...halo },
    },
  ];
}

export function buildBaseLayers(scene: MapScene): LayerSpecification[] {
  return [...buildAreaLayers(scene), ...buildLineLayers(scene), ...buildLabelLayers(scene)];
}
