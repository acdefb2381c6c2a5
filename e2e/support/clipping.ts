/** Finds text and controls that an owner couldn't see whole, even by scrolling. */
import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside itself. */
function findClipped(): string[] {
  const SLACK = 1;
  /** Any word of the app's own is at most this long, and must never break in the middle. */
  const LONGEST_WORD = 13;
  const faults = new Set<string>();
  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });

  /** An ellipsis is fine on a button, which opens the whole of the text. */
  const abridged = (element: Element) =>
    getComputedStyle(element).textOverflow === 'ellipsis' && !!element.closest('button');

  function faultOf(box: DOMRect, from: Element): string | undefined {
    // Past a scroller, nothing along its axis is out of reach.
    let [across, down] = [true, true];
    for (let frame: Element | null = from; frame; frame = frame.parentElement) {
      const style = getComputedStyle(frame);
      if (/auto|scroll/.test(style.overflowX) && style.overflowY === 'hidden') across = false;
      if (/auto|scroll/.test(style.overflowY)) down = false;
      const hides = style.overflowX !== 'visible';
      const drawn = style.backgroundColor !== 'rgba(0, 0, 0, 0)' || style.borderLeftWidth !== '0px';
      if (!hides && !drawn) continue;
      const { left, right, top, bottom } = frame.getBoundingClientRect();
      if (across && (box.left < left - SLACK || box.right > right + SLACK)) {
        return box.left < 0 || box.right > innerWidth ? 'off the side' : 'too wide for its box';
      }
      if (down && (box.top < top - SLACK || box.bottom > bottom + SLACK)) {
        return 'too tall for its box';
      }
    }
  }

  const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode as Text;
    const holder = text.parentElement!;
    if (!shown(holder) || abridged(holder) || holder.matches('textarea')) continue;
    for (const { 0: word, index } of text.data.matchAll(/[^\s/?–-]+/g)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const broken = range.getClientRects().length > 1 && word.length <= LONGEST_WORD;
      const fault =
        faultOf(range.getBoundingClientRect(), holder) ??
        (broken ? `broken inside “${word}”` : undefined);
      if (fault) faults.add(`“${text.data}” is ${fault}`);
    }
  }
  const controls = 'button, input, select, textarea, [role=radio], [role=checkbox], [role=tab]';
  for (const control of layer.querySelectorAll(controls)) {
    const fault =
      shown(control) && faultOf(control.getBoundingClientRect(), control.parentElement!);
    if (fault) faults.add(`The control “${control.ariaLabel ?? control.textContent}” is ${fault}`);
  }
  for (const icon of layer.querySelectorAll('svg[width]')) {
    const squeezed =
      parseFloat(getComputedStyle(icon).width) < Number(icon.getAttribute('width')) - SLACK;
    if (shown(icon) && squeezed)
      faults.add(`The icon by “${icon.parentElement!.textContent}” is squeezed`);
  }
  return [...faults];
}

export const clipped = (page: Page) => page.evaluate(findClipped);
