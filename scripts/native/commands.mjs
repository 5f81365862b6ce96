import {execFileSync} from 'node:child_process';

// Returns what the command printed. A failure throws with all of its output.
export const run = (program, args) =>
  execFileSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });

export const reactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);
