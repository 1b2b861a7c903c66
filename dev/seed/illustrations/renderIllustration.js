import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  drawSparkle,
  drawStops,
  GRADIENTS,
  repeatOnCircle,
  transformShape,
} from './shapes.js';

const FONT_PATH = fileURLToPath(
  new URL('../../../src/assets/fonts/Montserrat-Bold.ttf', import.meta.url),
);

const BACKGROUND_STOPS = {
  maroon: ['#8C1D36', '#560D22', '#22040D'],
  teal: ['#23727A', '#11434B', '#051C20'],
  navy: ['#2A4486', '#14224F', '#070C22'],
  plum: ['#6C2C74', '#3D1547', '#17061D'],
  green: ['#1F6B48', '#0E3F2A', '#04190F'],
};

const KOLAM = `<g fill="none" stroke="#F2CB5E" stroke-opacity=".11" stroke-width="2">
  ${repeatOnCircle(16, 330, '<path d="M0-130Q110 10 0 140Q-110 10 0-130Z"/>')}
  ${repeatOnCircle(48, 500, '<circle r="7"/>')}<circle r="200"/><circle r="478"/></g>`;

const SPARKLES = [
  { x: -410, y: 390, scale: 1 },
  { x: 425, y: 350, scale: 0.7 },
  { x: 370, y: 420, scale: 0.45 },
  { x: 0, y: -400, scale: 0.7 },
]
  .map(position => transformShape(position, drawSparkle(30)))
  .join('');

/** A piece is drawn within 500 units of the origin. viewBox is [x, y, width, height]. */
const rasterizePiece = ({ drawPiece, background }, viewBox, pixelWidth) => {
  const [x, y, width, height] = viewBox;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}"
      width="${pixelWidth}" height="${(pixelWidth * height) / width}">
    <defs>${GRADIENTS}
      <radialGradient id="background" gradientUnits="userSpaceOnUse" cx="0" cy="-40" r="${Math.max(width, 1000) * 0.8}">
        ${drawStops(BACKGROUND_STOPS[background])}</radialGradient>
    </defs>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="url(#background)"/>
    ${KOLAM}${drawPiece()}${SPARKLES}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 });
};

export const renderPiece = illustration =>
  rasterizePiece(illustration, [-500, -500, 1000, 1000], 800).toBuffer();

export const renderCloseUp = illustration =>
  rasterizePiece(
    illustration,
    [...illustration.closeUpOrigin, 560, 560],
    720,
  ).toBuffer();

const createTextLayer = (text, { fontSize, color, top }) => ({
  input: {
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: `Montserrat Bold ${fontSize}`,
      fontfile: FONT_PATH,
      rgba: true,
    },
  },
  left: 56,
  top,
});

export const renderBanner = illustration => {
  const [occasion, headline, detail] = illustration.bannerLines;
  return rasterizePiece(illustration, [-1280, -500, 1778, 1000], 960)
    .composite([
      createTextLayer(occasion, { fontSize: 28, color: '#FBF5E1', top: 172 }),
      createTextLayer(headline, { fontSize: 84, color: '#F2CB5E', top: 230 }),
      createTextLayer(detail, { fontSize: 34, color: '#FFFFFF', top: 324 }),
    ])
    .toBuffer();
};
