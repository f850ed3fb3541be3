import { writeFileSync } from 'node:fs';
import { createCanvas, loadImage } from '@napi-rs/canvas';

const VIEW_SIZE = 1024;
const BACKGROUND = `<linearGradient id="ground" x2="1" y2="1"><stop stop-color="#235F36"/><stop offset="1" stop-color="#2E8437"/></linearGradient>
  <rect width="1024" height="1024" fill="url(#ground)"/>`;

/** A spine with its label and finger hole cut out. */
function drawSpine(x: number, top: number, width: number, colour: string, transform = ''): string {
  const centre = x + width / 2;
  const outline = `M${x + 22} ${top}h${width - 44}q22 0 22 22V762q0 22-22 22H${x + 22}q-22 0-22-22V${top + 22}q0-22 22-22z`;
  const label = `M${centre - 30} ${top + 84}a30 30 0 0 1 60 0V560a30 30 0 0 1-60 0z`;
  const hole = `M${centre - 32} 690a32 32 0 1 0 64 0a32 32 0 1 0-64 0z`;
  return `<path fill-rule="evenodd" fill="${colour}" transform="${transform}" d="${outline}${label}${hole}"/>`;
}

/** Two upright binders and one that is being taken out. */
function drawLogo(scale: number, accentColour: string): string {
  const spines =
    drawSpine(222, 300, 150, '#fff') +
    drawSpine(394, 228, 164, '#fff') +
    drawSpine(672, 330, 146, accentColour, 'rotate(-12 672 784)');
  return `<g transform="translate(512 512) scale(${scale}) translate(-516 -506)">${spines}</g>`;
}

async function writePng(fileName: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${VIEW_SIZE} ${VIEW_SIZE}">${content}</svg>`;
  const canvas = createCanvas(size, size);
  canvas.getContext('2d').drawImage(await loadImage(Buffer.from(svg)), 0, 0);
  writeFileSync(`assets/${fileName}`, await canvas.encode('png'));
}

void writePng('icon.png', VIEW_SIZE, BACKGROUND + drawLogo(1.05, '#F2C037'));
void writePng('adaptive-icon.png', VIEW_SIZE, drawLogo(0.72, '#F2C037'));
void writePng('monochrome-icon.png', VIEW_SIZE, drawLogo(0.72, '#fff'));
void writePng('notification-icon.png', 96, drawLogo(1.5, '#fff'));
