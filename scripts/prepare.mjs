/**
 * Builds dist/ for a package. npm runs this to pack and to install from git, where it is the only
 * hook, but also after a plain install in a checkout, which needs no build.
 */
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

import { run } from './run.mjs';

const { env } = process;
const here = realpathSync('.');
const isGlobal = env.npm_config_global === 'true' || env.npm_config_location === 'global';
// To install from git, npm first runs `npm install` in a temporary clone, with this set.
const isInsideClone = '_PACOTE_NO_PREPARE_' in env;
const isOwnInstall =
  ['ci', 'install', 'install-test', 'install-ci-test'].includes(env.npm_command) &&
  realpathSync(env.npm_config_local_prefix) === here &&
  !isGlobal;

/**
 * That first install inherits `--global`, and puts a link to the clone where the package belongs.
 * npm would unpack through the link and then delete the clone, leaving nothing installed. Any
 * dependency already unpacked there is lost too, which is why the package bundles its one.
 */
function replaceLinkToClone() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const target = join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  const isLink = lstatSync(target, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(target) !== here) return;
  unlinkSync(target);
  mkdirSync(target);
}

// npm 10 runs this hook on `npm pack` even with --ignore-scripts.
if (!isInsideClone && !isOwnInstall && env.npm_config_ignore_scripts !== 'true') {
  // A link to a real checkout, as `npm link` makes, is meant to stay.
  if (isGlobal && basename(here).startsWith('git-clone')) replaceLinkToClone();
  // The outer command's flags are not meant for the build, and its stdout is the tarball's name.
  run('npm run build 1>&2', {
    npm_config_global: 'false',
    npm_config_location: 'project',
    npm_config_dry_run: 'false',
  });
}
