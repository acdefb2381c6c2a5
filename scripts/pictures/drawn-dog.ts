/** A puppy in a park, drawn in code, to stand where an owner's photos would. */
import type { Page } from '@playwright/test';

const SCENES = [
  ['#FBE3B8', '#9CCB86'],
  ['#CFE8F7', '#7DBB7A'],
  ['#F9D5C5', '#D9B36C'],
  ['#DDE3F6', '#F4F7FA'],
  ['#D7F0E0', '#5FA777'],
];

function drawing(index: number) {
  const [sky, ground] = SCENES[index % SCENES.length]!;
  const tilt = [-7, 9, 0, -14, 5, 13][index % 6];
  const side = (flip: number) => `<g transform="scale(${flip} 1)">
    <path d="M95-150c85-15 140 85 125 185-10 62-72 58-88 0-14-50-42-110-37-185z" fill="#A5652F"/>
    <circle cx="62" cy="-28" r="19" fill="#2B1D16"/><circle cx="${62 + 6 * flip}" cy="-35" r="6" fill="#fff"/>
    <path d="M0 62c0 34 42 42 60 16" fill="none" stroke="#2B1D16" stroke-width="7" stroke-linecap="round"/></g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="${sky}"/>
    <circle cx="${110 + ((index * 190) % 600)}" cy="90" r="56" fill="#fff" opacity=".6"/>
    <path d="M0 430q220-80 420-20t380-20v210H0z" fill="${ground}"/>
    <ellipse cx="400" cy="600" rx="165" ry="210" fill="#D4954F"/>
    <ellipse cx="400" cy="610" rx="80" ry="130" fill="#F7E3C4"/>
    <path d="M288 432q112 70 224 0l10 32q-122 74-244 0z" fill="#0B6A8F"/><circle cx="400" cy="510" r="19" fill="#F9CF51"/>
    <g transform="translate(400 280) rotate(${tilt})">
      <ellipse rx="155" ry="165" fill="#E2A963"/><ellipse cy="72" rx="92" ry="76" fill="#F7E3C4"/>
      <path d="M-26 88h52v28a26 26 0 0 1-52 0z" fill="#E9798A"/>${side(1)}${side(-1)}
      <path d="M-34 28q34-16 68 0 0 30-34 40-34-10-34-40z" fill="#2B1D16"/></g></svg>`;
}

/** The `index`th picture, as PNG bytes. */
export async function drawnDog(page: Page, index: number) {
  const address = await page.evaluate(async (svg) => {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const canvas = document.createElement('canvas');
    [canvas.width, canvas.height] = [image.width, image.height];
    canvas.getContext('2d')!.drawImage(image, 0, 0);
    return canvas.toDataURL();
  }, drawing(index));
  return Buffer.from(address.split(',')[1]!, 'base64');
}
