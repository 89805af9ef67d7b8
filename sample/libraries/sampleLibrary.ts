import type { Library } from '@/interfaces/deviceInterfaces';

import { generateLibrary, type LibrarySize } from '../generateLibrary';

const SEED = 1;

/** A made-up library, with a database, photos and settings of its own. */
export const sampleLibrary = (size: LibrarySize): Library => ({
  name: `sample-${size}`,
  createRecords: () => generateLibrary({ size, seed: SEED, now: new Date() }),
});
