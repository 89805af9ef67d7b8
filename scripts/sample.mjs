// Runs the app on a made-up library: `node scripts/sample.mjs start|build [SIZE] [Expo's options]`.
// A build goes to .builds/SIZE.
import { spawnSync } from 'node:child_process';

const SIZES = ['small', 'usual', 'large'];

const [script, ...args] = process.argv.slice(2);
const size = args[0] && !args[0].startsWith('-') ? args.shift() : 'small';
if (!SIZES.includes(size)) {
  console.error(`"${size}" is not a sample size. Choose one of: ${SIZES.join(', ')}.`);
  process.exit(1);
}
if (script === 'build') args.push('--output-dir', `.builds/${size}`);

const { status } = spawnSync(
  process.execPath,
  [process.env.npm_execpath, 'run', script, '--', ...args],
  { env: { ...process.env, SAMPLE_LIBRARY: size }, stdio: 'inherit' },
);
process.exit(status ?? 1);
