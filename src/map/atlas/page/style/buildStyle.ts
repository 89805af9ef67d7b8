import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';

import * as ground from './groundLayers';
import { chooseInks, type Inks } from './inks';
import * as overlay from './overlayLayers';
import type { Scene } from './scene';
import { buildSources } from './sources';

const drawnGround = (scene: Scene, inks: Inks): LayerSpecification[] => [
  ground.land(inks),
  ground.shade(inks),
  ...(scene.terrainTileUrl ? [ground.slopes(inks)] : []),
  ...ground.inlandWaters(inks),
  ground.coasts(inks),
  ground.grid(inks, 0.1),
];

/** Configured imagery lies on top, so the bundled ground shows wherever a tile fails. */
const photographedGround = (scene: Scene, inks: Inks): LayerSpecification[] => [
  ground.imagery('imagery'),
  ground.shade(inks),
  // Coasts keep the land's shape once the imagery blurs.
  { ...ground.coasts(inks), minzoom: 6 },
  ground.grid(inks, 0),
  ...(scene.imageryTileUrl ? [ground.imagery('configuredImagery')] : []),
];

export const buildStyle = (scene: Scene): StyleSpecification => {
  const inks = chooseInks(scene);
  const isLabelled = scene.mapStyle !== 'satellite';
  return {
    version: 8,
    transition: { duration: 0 },
    sources: buildSources(scene),
    layers: [
      ground.background(inks),
      ...(scene.mapStyle === 'standard' ? drawnGround : photographedGround)(scene, inks),
      ...(isLabelled ? [ground.borders(inks)] : []),
      ...overlay.route(scene.scheme),
      ...(isLabelled ? overlay.towns(inks) : []),
    ],
  };
};
