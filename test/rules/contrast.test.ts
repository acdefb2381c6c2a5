import { SWATCHES } from '@/lib/rules/category-set';
import { categoryColor, PALETTES, tint } from '@/theme/palettes';
import { FAINT_BAR, HEAT_SHADES } from '@/theme/year-scales';

const channels = (hex: string) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** Lays each colour, which may be translucent, over those before it. */
const flatten = (...layers: string[]) =>
  layers
    .map(channels)
    .reduce((under, over) => under.map((value, at) => value + (over[at] - value) * (over[3] ?? 1)));

function contrast(color: string, ...ground: string[]) {
  const [darker, lighter] = [flatten(...ground, color), flatten(...ground)]
    .map((rgb) =>
      rgb.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)
    .sort((one, other) => one - other);
  return lighter / darker;
}

test('the measure agrees with known pairs', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48);
});

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const palette = PALETTES[scheme];
  const swatches = Object.values(SWATCHES).map(({ light }) => categoryColor(light, scheme));
  const below = (least, pairs) =>
    pairs.filter((pair) => contrast(...pair.map((name) => palette[name] ?? name)) < least);
  const each = (colors, grounds) =>
    colors.flatMap((color) => grounds.map((ground) => [color, ground].flat()));

  test('every text colour holds 4.5:1 on every ground', () => {
    const texts = ['ink', 'inkMuted', 'inkFaint', 'accent', 'good', 'caution', 'danger'];
    expect(
      below(
        4.5,
        each(texts, ['page', 'panel', 'well', 'wash', 'goodWash', 'cautionWash', 'dangerWash']),
      ),
    ).toEqual([]);
    expect(
      below(
        4.5,
        each(
          ['ink', 'inkMuted', 'accent', 'caution'],
          [
            ['wash', 'glow'],
            ['well', 'glow'],
          ],
        ),
      ),
    ).toEqual([]);
    expect(
      below(4.5, each(['onFill'], ['ink', 'accent', 'good', 'caution', 'danger', ...swatches])),
    ).toEqual([]);
  });

  test('every category colour holds 4.5:1 on the page, a card and its own bubble', () => {
    const pairs = swatches.flatMap((color) =>
      each([color], ['page', 'panel', ['panel', tint(color)]]),
    );
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('the words on a timeline chip hold 4.5:1 on every category’s tint', () => {
    const tints = swatches.map((color) => ['panel', tint(color)]);
    expect(below(4.5, each(['ink', 'inkMuted'], tints))).toEqual([]);
  });

  test('a date holds 4.5:1 on every shade of the heat map', () => {
    expect(
      below(
        4.5,
        HEAT_SHADES[scheme].map(({ tone, fill }) => [tone, fill]),
      ),
    ).toEqual([]);
  });

  test('a category’s icon, mark, bar and line hold 3:1 wherever they are drawn', () => {
    // A chosen chip, a due tile or the accident hours, and the night or a pressed tile.
    const grounds = ['page', 'panel', 'wash', 'cautionWash', 'well'];
    const pairs = swatches.flatMap((color) =>
      each([color], [...grounds, ...grounds.map((ground) => [ground, tint(color)])]),
    );
    expect(below(3, pairs)).toEqual([]);
  });

  test('a month’s bar holds 3:1 on its track, also when it is faint', () => {
    const alpha = Math.round(255 * FAINT_BAR).toString(16);
    const bars = [palette.accent, palette.good].flatMap((color) => [color, color + alpha]);
    expect(below(3, each(bars, ['well']))).toEqual([]);
  });

  test.each([
    ['a field’s outline, a chart’s axis and a switch that is off', ['outline'], ['page', 'panel']],
    ['a chosen chip’s border and a switch that is on', ['accent'], ['page', 'panel', 'wash']],
    ['a switch’s thumb', ['onFill'], ['outline', 'accent']],
    ['the outline of the toast and its Undo', ['outline'], ['page', 'well']],
    ['the plus', ['onFill'], ['accentBright']],
    ['the now line', ['accentBright'], ['page', 'panel', 'well', 'cautionWash']],
    [
      'a row’s icon',
      ['accent'],
      ['page', 'panel', 'wash'].map((ground) => [ground, tint(palette.accent)]),
    ],
  ])('%s: the 3:1 of graphics', (_, colors, grounds) => {
    expect(below(3, each(colors, grounds))).toEqual([]);
  });
});
