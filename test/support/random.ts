/** Seeded random choices. */
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export function seeded(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const word = () => generator.next() >>> 0;
  const fraction = () => word() / 2 ** 32;
  const hex = () => word().toString(16).padStart(8, '0');
  return {
    chance: (probability: number) => fraction() < probability,
    between: (low: number, high: number) => low + Math.floor(fraction() * (high - low + 1)),
    /** Bell-shaped, and never further off than `spread`. */
    around: (middle: number, spread: number) =>
      Math.round(middle + (fraction() + fraction() - 1) * spread),
    pick: <T>(choices: readonly T[]) => choices[Math.floor(fraction() * choices.length)]!,
    uuid: () =>
      (hex() + hex() + hex() + hex()).replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
  };
}

export type Random = ReturnType<typeof seeded>;
