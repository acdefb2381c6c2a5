/** Bundles the app for iOS and Android, which catches imports that only the web accepts. */
import { run } from './run.mjs';

// Hermes's compiler ships for x64 Linux only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

run(`npx expo export --platform ios --platform android --output-dir .cache/phones ${bytecode}`);
