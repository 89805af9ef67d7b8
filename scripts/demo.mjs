// Starts the app on a made-up library: `npm run demo -- [small|usual|large] [options for Expo]`.
import { spawnSync } from 'node:child_process';

const SIZES = ['small', 'usual', 'large'];

const args = process.argv.slice(2);
const size = args[0] && !args[0].startsWith('-') ? args.shift() : 'small';
if (!SIZES.includes(size)) {
  console.error(`"${size}" is not a sample size. Choose one of: ${SIZES.join(', ')}.`);
  process.exit(1);
}

const { status } = spawnSync(process.execPath, [process.env.npm_execpath, 'start', '--', ...args], {
  env: { ...process.env, SAMPLE_LIBRARY: size },
  stdio: 'inherit',
});
process.exit(status ?? 1);
