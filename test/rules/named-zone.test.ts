import { HOUR } from '@/lib/rules/days';
import { namedZone } from '@/lib/rules/named-zone';

import { zoneNamed } from '../support/zones';

const NEW_YEAR = Date.parse('2027-01-01T00:00:30Z');

afterEach(() => jest.restoreAllMocks());

test.each(['America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Europe/London', 'UTC'])(
  'every hour of a year in %s has the offset that Intl names',
  (name) => {
    const hours = Array.from({ length: 365 * 24 }, (_, hour) => NEW_YEAR + hour * HOUR);
    expect(hours.map(namedZone(name))).toEqual(hours.map(zoneNamed(name)));
  },
);

test('the offset changes on the very millisecond', () => {
  const change = Date.parse('2027-03-14T07:00Z');
  expect([change - 1, change].map(namedZone('America/New_York'))).toEqual([-300, -240]);
});

test('a phone that insists on a 24-hour clock gives the same offsets', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h23' }),
    );
  const names = ['UTC', 'Pacific/Fiji', 'America/New_York'];
  expect(names.map((name) => namedZone(name)(NEW_YEAR))).toEqual([0, 720, -300]);
});
