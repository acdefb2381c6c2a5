/** Writes an export file piece by piece, one record a line, so that no history is too long for it. */
import type { Instant } from '../types';
import { FORMAT_NAME, FORMAT_VERSION, LISTS } from './format';
import type { BackupSettings, ListName } from './format';

/** Every field whose name ends in "At" is an instant. */
function withIsoInstants(record: object): object {
  const copy: Record<string, unknown> = { ...record };
  for (const field in copy) {
    const value = copy[field];
    if (typeof value === 'number' && field.endsWith('At'))
      copy[field] = new Date(value).toISOString();
  }
  return copy;
}

export async function serializeBackup(
  head: { exportedAt: Instant; settings: BackupSettings & { onboardingDone: boolean } },
  eachPage: (list: ListName, take: (records: object[]) => void) => Promise<void>,
): Promise<string[]> {
  const envelope = withIsoInstants({ format: FORMAT_NAME, version: FORMAT_VERSION, ...head });
  const pieces = [JSON.stringify(envelope).slice(0, -1)];
  for (const list of LISTS) {
    pieces.push(`,\n"${list}":[`);
    let separator = '\n';
    await eachPage(list, (records) => {
      const lines = records.map((record) => JSON.stringify(withIsoInstants(record)));
      pieces.push(separator + lines.join(',\n'));
      separator = ',\n';
    });
    pieces.push(']');
  }
  pieces.push('}\n');
  return pieces;
}
