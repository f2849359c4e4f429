// Bundles the map page, MapLibre and the tiles into dist/map.html. npm runs this after an install.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

function bundleFile(entryPoint, options = {}) {
  const { outputFiles } = buildSync({
    entryPoints: [entryPoint],
    absWorkingDir: resolvePath('.'),
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome90', 'safari16'],
    logOverride: { 'empty-import-meta': 'silent' },
    ...options,
  });
  return outputFiles[0].text;
}

const getHashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const style = bundleFile('./page.css');
const script = bundleFile('./page.ts', {
  loader: { '.pmtiles': 'binary' },
  define: { WORKER_SOURCE: JSON.stringify(bundleFile('maplibre-gl/dist/maplibre-gl-worker.mjs')) },
});

// No directive admits a host. On a file: page, MapLibre fetches the worker's blob: URL and starts
// the worker from a data: URL.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src ${getHashSource(script)}`,
  `style-src ${getHashSource(style)}`,
  'connect-src blob:',
  'worker-src blob: data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

mkdirSync(resolvePath('dist'), { recursive: true });
writeFileSync(
  resolvePath('dist/map.html'),
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>${style}</style>
<div id="map"></div>
<script>${script}</script>
</html>
`,
);
