/** A square off-screen canvas whose pixels will be read back. */
export const createCanvas = (side: number): CanvasRenderingContext2D =>
  Object.assign(document.createElement('canvas'), { width: side, height: side }).getContext('2d', {
    willReadFrequently: true,
  })!;
