import sharp from 'sharp';
import type { NewFile } from '../../src/files/files.service.js';
import { createImageFile } from '../../src/files/images.js';

// The two lengths are coprime, so no pair of a colour and a shape repeats within 56 consecutive indexes.
const COLORS = ['#0f766e', '#c2410c', '#4338ca', '#be185d', '#15803d', '#0369a1', '#a16207'];
const SHAPES = [
  '<circle cx="48" cy="48" r="20" fill="none" stroke="#fff" stroke-width="10"/><circle cx="71" cy="25" r="6"/>',
  '<path d="M18 70 40 28 62 70Z"/><path d="M44 70 61 40 78 70Z" opacity=".65"/>',
  '<path d="M24 52h12v20H24ZM42 38h12v34H42ZM60 24h12v48H60Z"/>',
  '<path d="M26 70Q24 24 70 26Q72 72 26 70Z"/>',
  '<circle cx="38" cy="48" r="19"/><circle cx="58" cy="48" r="19" opacity=".6"/>',
  '<path d="M48 18 78 48 48 78 18 48ZM48 36 36 48 48 60 60 48Z" fill-rule="evenodd"/>',
  '<path d="M22 28h13l18 20-18 20H22l18-20ZM45 28h13l18 20-18 20H45l18-20Z"/>',
  '<path d="M22 56a26 26 0 0 1 52 0ZM22 62h52v7H22Z"/>',
];

export async function createLogo(index: number): Promise<NewFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 96 96" fill="#fff">
    <rect width="96" height="96" fill="${COLORS[index % COLORS.length]}"/>${SHAPES[index % SHAPES.length]}</svg>`;
  return createImageFile(await sharp(Buffer.from(svg)).png().toBuffer());
}
