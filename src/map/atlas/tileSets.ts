/** The bundled tile sets, each with its closest zoom. The builder and the map both read this. */
export const MAX_TILE_ZOOM = { outlines: 5, shade: 4, relief: 3, imagery: 3 };

export type TileSet = keyof typeof MAX_TILE_ZOOM;

/** Gives the tile at "z/x/y" as base64, or null where there is nothing to draw. */
export type TileReader = (set: TileSet, key: string) => Promise<string | null>;

export const TILE_SIZE = 512;

/** The grey of level ground in a shade tile. Slopes in shadow are darker, lit ones lighter. */
export const FLAT_SHADE = 128;

const TERRARIUM_ZERO = 32768;

/** Terrarium tiles hold metres as red, green and blue. */
export const toTerrarium = (metres: number): [red: number, green: number, blue: number] => {
  const raised = Math.round((metres + TERRARIUM_ZERO) * 256);
  return [raised >> 16, (raised >> 8) & 255, raised & 255];
};

export const fromTerrarium = (red = 0, green = 0, blue = 0): number =>
  red * 256 + green + blue / 256 - TERRARIUM_ZERO;
