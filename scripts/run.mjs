/** Runs commands for the other scripts, the same on every system. */
import { spawnSync } from 'node:child_process';

export function succeeds(command) {
  return spawnSync(command, { shell: true, stdio: 'ignore' }).status === 0;
}

/** Ends this script too if the command fails. Expo is kept from asking its servers anything. */
export function run(command, env = {}) {
  const options = {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}
