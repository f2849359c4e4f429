import { readFileSync } from 'node:fs';
import path from 'node:path';

import { POSITIONS } from '@test/fakes/location';
import { parse } from 'csv-parse/sync';

import { countyValues } from '@/api/generated/schema';

import { findCounty } from './countyLookup';
import { OUTLINES } from './countyOutlines';

const SEED_PATH = path.join(__dirname, '../../../backend/directory/data/resources.csv');

const findCountyAt = (lat, lng, accuracyMeters = 20) => findCounty({ lat, lng, accuracyMeters });

test('the outlines cover exactly the counties that the API accepts', () => {
  const counties = new Set(OUTLINES.map(({ county }) => county).filter(Boolean));

  expect(counties).toEqual(new Set(countyValues));
});

test("matches the county of at least 99% of the directory's coordinates", () => {
  const rows = parse(readFileSync(SEED_PATH), { columns: true }).filter((row) => row.lat);

  const matches = rows.filter((row) => findCountyAt(+row.lat, +row.lng).county === row.county);

  expect(rows.length).toBeGreaterThan(1000);
  expect(matches.length / rows.length).toBeGreaterThanOrEqual(0.99);
});

test.each([
  ['Raleigh', 35.7796, -78.6382, 'Wake'],
  ['Murphy', 35.0876, -84.0346, 'Cherokee'],
  ['Corolla', 36.3813, -75.8332, 'Currituck'],
  ['Nags Head', 35.9574, -75.6241, 'Dare'],
  ['Hatteras', 35.2193, -75.6902, 'Dare'],
  ['Ocracoke', 35.1146, -75.981, 'Hyde'],
  ['the bridge over Croatan Sound', 35.885, -75.715, 'Dare'],
])('finds the county of %s', (_name, lat, lng, county) => {
  expect(findCountyAt(lat, lng)).toEqual({ status: 'found', county });
});

test.each([
  ['Danville, Virginia', 36.586, -79.395],
  ['Rock Hill, South Carolina', 34.9249, -81.0251],
  ['Virginia, 1 km from the state line', 36.551, -79.6],
  ['the Atlantic Ocean', 34.5, -75.0],
  ['Beijing', 39.9, 116.4],
])('reports %s as outside', (_name, lat, lng) => {
  expect(findCountyAt(lat, lng)).toEqual({ status: 'outside' });
});

test('is uncertain near a county boundary at coarse accuracy', () => {
  expect(findCounty(POSITIONS.wakeDurhamBoundary)).toEqual({
    status: 'uncertain',
    county: 'Wake',
    counties: ['Wake', 'Durham'],
  });
});

test('is certain at the same point at fine accuracy', () => {
  const lookup = findCounty({ ...POSITIONS.wakeDurhamBoundary, accuracyMeters: 20 });

  expect(lookup).toEqual({ status: 'found', county: 'Wake' });
});

test('is certain far from a boundary at coarse accuracy', () => {
  expect(findCountyAt(35.7796, -78.6382, 3000)).toEqual({ status: 'found', county: 'Wake' });
});

test('is uncertain near the state line at coarse accuracy', () => {
  expect(findCountyAt(36.551, -79.6, 3000)).toMatchObject({
    status: 'uncertain',
    county: 'Rockingham',
  });
});
