import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ASSETS = path.join(import.meta.dirname, '../app/assets');
/** A pin is as large as a glove needs, and mostly transparent. */
const PIN_PT = 48;

const logo = readFileSync(path.join(ASSETS, 'logo.svg'), 'utf8');
const mark = logo.replace(/<rect[^>]*>/, '');

// Android shows only the middle two thirds.
const adaptiveIcon = mark.replace('0 0 1024 1024', '-256 -256 1536 1536');

const PINS = {
  'existing-light': '<circle r="8" fill="#0A47A3" stroke="#FFF" stroke-width="2"/>',
  'existing-dark': '<circle r="8" fill="#8FC4FF" stroke="#070E18" stroke-width="2"/>',
  planned: '<path d="M0-9 9 0 0 9-9 0Z" fill="#FFB81F" stroke="#0B1A2C" stroke-width="1.8"/>',
};

async function draw(svg: string, pixels: number, file: string): Promise<void> {
  await sharp(Buffer.from(svg)).resize(pixels).toFile(path.join(ASSETS, file));
}

// The stores round the icon's corners themselves.
await draw(logo.replace(/ rx="\d+"/, ''), 1024, 'icon.png');
await draw(adaptiveIcon, 1024, 'adaptive-icon.png');
// A themed icon has one colour, in which the disc would swallow the rotor.
await draw(adaptiveIcon.replace(/<circle cx[^>]*>/, ''), 1024, 'monochrome-icon.png');
await draw(mark, 640, 'mark.png');

mkdirSync(path.join(ASSETS, 'pins'), { recursive: true });
for (const [name, shape] of Object.entries(PINS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-24 -24 48 48">${shape}</svg>`;

  await draw(svg, PIN_PT, `pins/${name}.png`);
  await draw(svg, PIN_PT * 2, `pins/${name}@2x.png`);
  await draw(svg, PIN_PT * 3, `pins/${name}@3x.png`);
}
