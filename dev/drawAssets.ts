import { readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ASSETS = path.join(import.meta.dirname, '../app/assets');

const logo = readFileSync(path.join(ASSETS, 'logo.svg'), 'utf8');
const mark = logo.replace(/<rect[^>]*>/, '');

// Android shows only the middle two thirds of an adaptive icon.
const adaptiveIcon = mark.replace('0 0 1024 1024', '-256 -256 1536 1536');

async function draw(svg: string, pixels: number, file: string): Promise<void> {
  await sharp(Buffer.from(svg)).resize(pixels).toFile(path.join(ASSETS, file));
}

// The stores round the icon's corners themselves.
await draw(logo.replace(/ rx="\d+"/, ''), 1024, 'icon.png');
await draw(adaptiveIcon, 1024, 'adaptive-icon.png');
// A themed icon has one colour, in which the disc would swallow the rotor.
await draw(adaptiveIcon.replace(/<circle cx[^>]*>/, ''), 1024, 'monochrome-icon.png');
await draw(mark, 640, 'mark.png');
