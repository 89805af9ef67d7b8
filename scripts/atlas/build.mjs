// Rebuilds assets/atlas, all but the towns. docs/atlas.md says where the source files come from.
import { parseArgs } from 'node:util';

import { buildGrid } from './buildGrid.mjs';
import { buildIcons } from './buildIcons.mjs';
import { buildImagery } from './buildImagery.mjs';
import { buildOutlines } from './buildOutlines.mjs';
import { buildRelief } from './buildRelief.mjs';
import { buildShade } from './buildShade.mjs';

const file = { type: 'string' };
const { relief, shade, imagery } = parseArgs({
  options: { relief: file, shade: file, imagery: file },
}).values;

buildGrid();
buildIcons();
await buildOutlines();
if (relief) await buildRelief(relief);
if (shade) await buildShade(shade);
if (imagery) await buildImagery(imagery);
