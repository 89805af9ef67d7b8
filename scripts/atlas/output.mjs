import { writeFileSync } from 'node:fs';

export const writeAsset = (name, content) => {
  const json = JSON.stringify(content);
  writeFileSync(new URL(`../../assets/atlas/${name}.json`, import.meta.url), json);
  console.log(`${name}.json: ${(json.length / 1e6).toFixed(2)} MB`);
};

/** Writes a pyramid as base64 tiles under "z/x/y". Where `makeTile` gives nothing, none is kept. */
export const writeTiles = async (name, maxZoom, makeTile) => {
  const tiles = {};
  for (let z = 0; z <= maxZoom; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const tile = await makeTile(z, x, y);
        if (tile) tiles[`${z}/${x}/${y}`] = Buffer.from(tile).toString('base64');
      }
    }
  }
  writeAsset(name, tiles);
};
