import {
  drawBead,
  drawCoin,
  drawFlower,
  drawPearlDrop,
  drawPetal,
  drawStone,
  OUTLINE,
  repeatShape,
  transformShape,
} from './shapes.js';

/**
 * Repeats drawLink(index) up both sides of a catenary whose lowest point is at y = bottom.
 * Links are `spacing` apart along the curve, and radius is its radius of curvature there.
 */
const drawStrand = ({ bottom, radius, spacing, linkCount }, drawLink) => {
  const rightSide = repeatShape(linkCount, drawIndex => {
    const index = linkCount - 1 - drawIndex;
    const slope = (index * spacing) / radius;
    return transformShape(
      {
        x: radius * Math.asinh(slope),
        y: bottom - radius * (Math.hypot(1, slope) - 1),
        angle: (-Math.atan(slope) * 180) / Math.PI,
      },
      drawLink(index),
    );
  });
  return `<g transform="scale(-1 1)">${rightSide}</g>${rightSide}`;
};

const selectStone = index => (index % 3 === 0 ? 'emerald' : 'ruby');

const drawPendant = (radius, petalMaterial, centerMaterial) =>
  repeatShape(9, index => {
    const angle = (index - 4) * 0.27;
    return transformShape(
      { x: radius * Math.sin(angle), y: radius * Math.cos(angle) - 4 },
      drawPearlDrop(radius / 8.5),
    );
  }) + drawFlower(radius, petalMaterial, centerMaterial);

export const drawKasuMalai = () => {
  const curve = { bottom: 235, radius: 132 };
  return [
    drawStrand({ ...curve, spacing: 62, linkCount: 15 }, () =>
      transformShape({ y: 88 }, drawCoin(62)),
    ),
    drawStrand({ ...curve, spacing: 15, linkCount: 64 }, () =>
      transformShape({ y: -10 }, drawBead(10)),
    ),
    drawStrand({ ...curve, spacing: 62, linkCount: 15 }, index =>
      transformShape({ y: 20 }, drawStone(25, selectStone(index))),
    ),
  ].join('');
};

const MANGO_PATH =
  'M0 0C34 0 44 34 36 60C28 88 0 108-30 104C-44 100-44 88-36 86C-14 86-34 62-34 38C-34 16-20 0 0 0Z';

const drawMango = material => `
  <path d="${MANGO_PATH}" fill="url(#gold)" ${OUTLINE}/>
  <path d="${MANGO_PATH}" fill="none" stroke="#FBE08A" stroke-width="6" stroke-dasharray="0 8" stroke-linecap="round"/>
  ${transformShape({ x: 2, y: 46, angle: 186 }, drawPetal(72, material))}`;

export const drawMangaMalai = () => {
  const curve = { bottom: 120, radius: 165 };
  return [
    drawStrand({ ...curve, spacing: 70, linkCount: 13 }, index =>
      transformShape(
        { y: 14, scale: 0.92 },
        drawMango(index % 2 ? 'emerald' : 'ruby'),
      ),
    ),
    drawStrand({ ...curve, spacing: 35, linkCount: 25 }, index =>
      index % 2 ? drawBead(17) : drawStone(20, 'ruby'),
    ),
    transformShape({ y: 230 }, drawPendant(122, 'ruby', 'emerald')),
  ].join('');
};

export const drawAttigai = () => {
  const curve = { bottom: 20, radius: 205, spacing: 56, linkCount: 14 };
  return [
    drawStrand(curve, () =>
      transformShape({ y: 52 }, drawPetal(58, 'diamond')),
    ),
    drawStrand(curve, () => drawStone(30, 'emerald')),
    transformShape({ y: 205 }, drawPendant(138, 'emerald', 'ruby')),
    transformShape({ y: 40 }, drawFlower(54, 'diamond', 'ruby')),
  ].join('');
};

export const drawPearlHaram = () =>
  repeatShape(3, row =>
    drawStrand(
      {
        bottom: -10 + row * 75,
        radius: 108 + row * 30,
        spacing: 36,
        linkCount: 24,
      },
      index => drawBead(18, index % 5 === 0 ? 'bead' : 'pearl'),
    ),
  ) + transformShape({ y: 235 }, drawPendant(118, 'ruby', 'diamond'));
