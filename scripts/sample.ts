/** Prints a generated history to try the app with: `npm run -s sample -- --days 365 > sample.json`. */
import { parseArgs } from 'node:util';

import { deviceZone } from '../src/lib/rules/days';
import { generateHistory } from '../test/support/history';

const number = { type: 'string' } as const;
const { values } = parseArgs({
  options: { seed: number, days: number, events: number, dogs: number },
});

const options = Object.entries(values).map(([name, text]) => {
  if (/^[1-9]\d*$/.test(text)) return [name, Number(text)];
  console.error(`--${name} takes a whole number above 0, not "${text}".`);
  return process.exit(1);
});

console.log(JSON.stringify(generateHistory({ ...Object.fromEntries(options), zone: deviceZone })));
