// Draws the icons and the splash image in app/assets from the mark's strokes.
import { join } from 'node:path';
import sharp from 'sharp';
import { markColors, markStrokes } from '../src/utils/brandMark.ts';

interface Picture {
  size: number;
  /** The mark's share of the picture's width. */
  scale: number;
  ground?: string;
  /** One colour for the whole mark, where Android tints it. */
  ink?: string;
}

const pictures: Record<string, Picture> = {
  icon: { size: 1024, scale: 0.84, ground: markColors.ground },
  'adaptive-icon': { size: 1024, scale: 0.58 },
  'notification-icon': { size: 96, scale: 1.1, ink: '#FFFFFF' },
  splash: { size: 512, scale: 0.8 },
  favicon: { size: 96, scale: 1.05, ground: markColors.ground },
};

function draw({ size, scale, ground = 'none', ink }: Picture): string {
  const strokes = markStrokes.map(
    ({ path, width, role }) =>
      `<path d="${path}" stroke="${ink ?? markColors[role]}" stroke-width="${width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${ground}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none" stroke-linecap="round">
      ${strokes.join('')}
    </g>
  </svg>`;
}

for (const [name, picture] of Object.entries(pictures)) {
  await sharp(Buffer.from(draw(picture)))
    .png({ palette: true })
    .toFile(join(import.meta.dirname, '../assets', `${name}.png`));
}
