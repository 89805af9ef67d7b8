// Stores MapLibre's worker as a JSON string, which reaches the bundle untouched by Babel.
import { readFileSync, writeFileSync } from 'node:fs';

const fromRoot = (path) => new URL(`../../${path}`, import.meta.url);

const source = readFileSync(
  fromRoot('node_modules/maplibre-gl/dist/maplibre-gl-csp-worker.js'),
  'utf8',
).replace(/^\/\/# sourceMappingURL=.*$/m, '');

writeFileSync(fromRoot('src/map/atlas/page/worker.generated.json'), JSON.stringify({ source }));
