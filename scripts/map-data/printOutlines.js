// Prints the polygons of the GeoJSON file in argv[2] in the format of domain/countyOutlines.ts.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

// The package is a UMD bundle, whose named exports Node cannot import.
const { encode } = createRequire(import.meta.url)('@googlemaps/polyline-codec');

// Decimal places. 4 is about 10 m, finer than the source data.
const PRECISION = 4;

const roundDegrees = (degrees) => Number(degrees.toFixed(PRECISION));

function encodeOutline({ properties, geometry }) {
  const [exteriorRing] = geometry.coordinates;
  const lngs = exteriorRing.map(([lng]) => lng);
  const lats = exteriorRing.map(([, lat]) => lat);
  return {
    county: properties.name ?? null,
    bounds: {
      west: roundDegrees(Math.min(...lngs)),
      south: roundDegrees(Math.min(...lats)),
      east: roundDegrees(Math.max(...lngs)),
      north: roundDegrees(Math.max(...lats)),
    },
    polyline: encode(
      exteriorRing.map(([lng, lat]) => [lat, lng]),
      PRECISION,
    ),
  };
}

const { features } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const outlines = features.filter(({ geometry }) => geometry.type === 'Polygon').map(encodeOutline);
console.log(`[\n${outlines.map((outline) => JSON.stringify(outline)).join(',\n')}\n]`);
