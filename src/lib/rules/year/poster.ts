/** What the shared image says, and how a name of any length is made to fit on it. */
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { basisText, rateText, successPercent } from '../potty-rate';
import { countText, numberText } from '../text';
import { shortDate } from '../time-text';
import type { Dog } from '../types';
import { namesText } from './choices';
import { runDates, yearTitle } from './story';
import type { YearSummary } from './summary';

export type Headline = { value: string; label: string; detail: string };

/** Always three. The last is the best that the year has to show. */
export function headlines(summary: YearSummary): Headline[] {
  const { total, days, streak, potty, busiest } = summary;
  return [
    {
      value: numberText(total),
      label: total === 1 ? 'event logged' : 'events logged',
      detail: `on ${countText(days.length, 'day')}`,
    },
    { value: numberText(streak.length), label: 'day streak', detail: runDates(streak) },
    successPercent(potty) === null
      ? {
          value: numberText(busiest.count),
          label: 'on the busiest day',
          detail: shortDate(busiest.day),
        }
      : { value: rateText(potty), label: 'potty success', detail: basisText(potty) },
  ];
}

/** The image for those who can't see it. */
export function posterText(summary: YearSummary, dogs: Dog[]): string {
  const figures = headlines(summary).map((it) => `${it.value} ${it.label}, ${it.detail}`);
  const top = summary.top.map(({ category, count }) => `${category.name} ${numberText(count)}`);
  const parts = [`${namesText(dogs)}, ${yearTitle(summary)}`, ...figures];
  return `${[...parts, `Most logged: ${top.join(', ')}`, 'A heat map of the days'].join('. ')}.`;
}

/** "biscuit-2026.png". Only plain letters and digits are safe in every file system. */
export function posterFileName(year: number, dogs: Dog[]): string {
  const words = namesText(dogs)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return `${[...(words.match(/[a-z0-9]+/g) ?? ['year-in-review']), year].join('-')}.png`;
}

/** A generous guess at a character's width in ems. Emoji and East Asian scripts are the widest. */
function emWidth(character: string): number {
  if (character.codePointAt(0)! >= 0x900 || character.includes('\ufe0f')) return 1.3;
  if (/[MWmw@%ÆŒæœЖШЩЮжшщю]/.test(character)) return 1.02;
  if (/[ijlI.,'!]/.test(character)) return 0.32;
  return character === character.toLowerCase() ? 0.63 : 0.76;
}

const SPACE_EMS = 0.3;

function linesNeeded(words: number[], lineEms: number): number {
  let [lines, used] = [0, Infinity];
  for (const word of words) {
    if (used + SPACE_EMS + word <= lineEms) used += SPACE_EMS + word;
    else if (word <= lineEms) [lines, used] = [lines + 1, word];
    // A word that has to be broken loses up to a character on each line.
    else [lines, used] = [lines + Math.ceil(word / (lineEms - 1)), Infinity];
  }
  return lines;
}

export type TextBox = { width: number; height: number; sizes: readonly number[]; leading: number };

/**
 * The first of `sizes` at which `text` fits the box with no word broken, or else the last.
 * Shrinking text to fit is native only, and a browser's capture draws no ellipsis.
 */
export function fittingSize(text: string, { width, height, sizes, leading }: TextBox): number {
  const words = text
    .split(/\s+/)
    .map((word) => [...splitGraphemes(word)].reduce((sum, each) => sum + emWidth(each), 0));
  const fits = (size: number): boolean =>
    Math.max(...words) * size <= width &&
    linesNeeded(words, width / size) * size * leading <= height;
  return sizes.find(fits) ?? sizes.at(-1)!;
}
