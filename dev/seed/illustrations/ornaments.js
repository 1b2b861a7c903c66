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

/** Repeats drawShape(index) around the front half of a circle seen from slightly above. */
const repeatOnRim = ({ count, radiusX, radiusY, y, isFlat }, drawShape) =>
  repeatShape(count, index => {
    const angle = (Math.PI * (index + 0.5)) / count;
    const widthScale = isFlat ? Math.sin(angle) : 1;
    return transformShape(
      { x: radiusX * Math.cos(angle), y: y + radiusY * Math.sin(angle) },
      `<g transform="scale(${widthScale} 1)">${drawShape(index)}</g>`,
    );
  });

const selectStone = index => (index % 2 ? 'emerald' : 'ruby');

const drawJhumka = () => {
  const rim = { radiusX: 172, radiusY: 36 };
  return [
    repeatOnRim({ ...rim, count: 15, y: 196 }, () => drawPearlDrop(17)),
    `<path d="M-172 190C-172 60-96-22 0-22S172 60 172 190A172 36 0 0 1-172 190Z" fill="url(#gold)" ${OUTLINE}/>`,
    repeatShape(13, index => {
      const x = 168 * Math.cos((Math.PI * (index + 0.5)) / 13);
      return `<path d="M0-22C${x * 0.56}-14 ${x} 70 ${x} 190" fill="none" ${OUTLINE}/>`;
    }),
    repeatOnRim({ count: 17, radiusX: 104, radiusY: 20, y: 22 }, () =>
      drawBead(9),
    ),
    repeatOnRim(
      { count: 8, radiusX: 134, radiusY: 28, y: 76, isFlat: true },
      () => drawPetal(74, 'ruby'),
    ),
    repeatOnRim({ ...rim, radiusX: 164, count: 27, y: 128 }, () => drawBead(9)),
    repeatOnRim({ ...rim, count: 13, y: 160, isFlat: true }, index =>
      drawStone(21, index % 2 ? 'diamond' : 'emerald'),
    ),
    repeatOnRim({ ...rim, count: 25, y: 192 }, () => drawBead(11)),
    transformShape({ y: -30 }, drawBead(28)),
    transformShape({ y: -76 }, drawStone(25, 'emerald')),
    transformShape({ y: -205 }, drawFlower(108, 'ruby', 'emerald')),
  ].join('');
};

export const drawJhumkas = () =>
  [-208, 208].map(x => transformShape({ x }, drawJhumka())).join('');

const drawBangle = (height, drawDecoration) => {
  const rim = { radiusX: 340, radiusY: 150 };
  const drawWall = sweep =>
    `M-340 0A340 150 0 0 ${sweep} 340 0v${height}A340 150 0 0 ${1 - sweep}-340 ${height}Z`;
  return [
    `<path d="${drawWall(1)}" fill="url(#gold)" ${OUTLINE}/>`,
    `<path d="${drawWall(1)}" fill="#4A2C06" opacity=".4"/>`,
    `<path d="${drawWall(0)}" fill="url(#gold)" ${OUTLINE}/>`,
    '<ellipse rx="338" ry="150" fill="none" stroke="url(#gold)" stroke-width="12"/>',
    ...[2, height].map(y =>
      repeatOnRim({ ...rim, count: 58, y }, () => drawBead(8.5)),
    ),
    repeatOnRim(
      { ...rim, count: Math.round(1300 / height), y: height / 2, isFlat: true },
      drawDecoration,
    ),
  ].join('');
};

export const drawBangles = () => {
  const narrowBangle = drawBangle(56, index =>
    drawStone(20, selectStone(index)),
  );
  const wideBangle = drawBangle(118, index =>
    drawFlower(47, selectStone(index + 1), 'diamond'),
  );
  return transformShape(
    { angle: -16 },
    transformShape({ y: 105 }, narrowBangle) +
      transformShape({ y: -58 }, wideBangle) +
      transformShape({ y: -160 }, narrowBangle),
  );
};

export const drawRing = () =>
  transformShape(
    { angle: 18, y: 70 },
    [
      '<circle cy="-14" r="226" fill="none" stroke="#7A4E0E" stroke-width="50"/>',
      '<circle r="245" fill="none" stroke="url(#gold)" stroke-width="56"/>',
      `<circle r="266" fill="none" ${OUTLINE}/><circle r="224" fill="none" ${OUTLINE}/>`,
      ...[-83, -72, -61, -50, 50, 61, 72, 83].map(angle =>
        transformShape(
          { angle },
          transformShape({ y: -245 }, drawStone(23, 'diamond')),
        ),
      ),
      `<ellipse cy="-205" rx="186" ry="148" fill="url(#gold)" ${OUTLINE}/>`,
      `<g transform="translate(0 -236) scale(1 .8)">${drawFlower(196, 'ruby', 'diamond')}</g>`,
    ].join(''),
  );

export const drawCoins = () =>
  repeatShape(4, index =>
    transformShape(
      { x: 190 - index * 105, y: index * 40 - 70, angle: 24 - index * 8 },
      drawCoin(190 + index * 22),
    ),
  );
