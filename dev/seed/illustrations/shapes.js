// SVG fragments that the pieces share. Each is centred on the origin.
const GOLD_STOPS = [
  '#8A5A12',
  '#E3B64A',
  '#FFF1B5',
  '#E0AE3C',
  '#A8741A',
  '#E7C05A',
  '#74480C',
];

const SPHERE_STOPS = {
  bead: ['#FFF8D6', '#F2CB5E', '#C48C22', '#6E420A'],
  pearl: ['#FFFFFF', '#FBF3E6', '#E2D2BD', '#9C8872'],
  ruby: ['#FF8BA0', '#E11A4B', '#9C0830', '#4E0317'],
  emerald: ['#9BF5C8', '#12B072', '#06734A', '#023322'],
  diamond: ['#FFFFFF', '#F1F7FC', '#C6D6E6', '#8399B1'],
};

export const OUTLINE =
  'stroke="#63400B" stroke-opacity=".7" stroke-width="1.5"';

export const drawStops = stopColors =>
  stopColors
    .map(
      (color, index) =>
        `<stop offset="${index / (stopColors.length - 1)}" stop-color="${color}"/>`,
    )
    .join('');

export const GRADIENTS = [
  `<linearGradient id="gold" y2=".15">${drawStops(GOLD_STOPS)}</linearGradient>`,
  ...Object.entries(SPHERE_STOPS).map(
    ([id, stopColors]) =>
      `<radialGradient id="${id}" cx=".36" cy=".3" r=".78">${drawStops(stopColors)}</radialGradient>`,
  ),
].join('');

export const transformShape = ({ x = 0, y = 0, angle = 0, scale = 1 }, shape) =>
  `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shape}</g>`;

export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

export const repeatOnCircle = (count, radius, shape) =>
  repeatShape(count, index =>
    transformShape(
      { angle: (360 * index) / count },
      transformShape({ y: radius }, shape),
    ),
  );

export const drawBead = (radius, material = 'bead') =>
  `<circle r="${radius}" fill="url(#${material})"/>`;

const FACETS = `
  <path d="M0-38 27-27 38 0 27 27 0 38-27 27-38 0-27-27ZM0-38 38 0 0 38-38 0ZM27-27V27H-27V-27Z"
    fill="none" stroke="#FFF" stroke-opacity=".3" stroke-width="1.4"/>
  <path d="M-27-27H11L-27 11Z" fill="#FFF" opacity=".22"/>
  <path d="M27 27H-11L27-11Z" opacity=".16"/>
  <circle cx="-15" cy="-17" r="5" fill="#FFF" opacity=".9"/>`;

export const drawStone = (radius, material) =>
  transformShape(
    { scale: radius / 50 },
    `<circle r="50" fill="url(#bead)" ${OUTLINE}/><circle r="41" fill="#4A2C06"/>
     ${drawBead(39, material)}${FACETS}`,
  );

const PETAL_PATH = 'M0-50C14-28 33-6 33 17A33 33 0 0 1-33 17C-33-6-14-28 0-50Z';

export const drawPetal = (length, material) =>
  transformShape(
    { scale: length / 100 },
    `<path d="${PETAL_PATH}" fill="url(#gold)" ${OUTLINE}/>
     <path d="${PETAL_PATH}" transform="translate(0 4) scale(.76)" fill="url(#${material})" ${OUTLINE}/>
     <path d="M-5-14Q-17 4-17 16" fill="none" stroke="#FFF" stroke-opacity=".7" stroke-width="4" stroke-linecap="round"/>`,
  );

export const drawFlower = (radius, petalMaterial, centerMaterial) =>
  transformShape(
    { scale: radius / 100 },
    `<circle r="92" fill="url(#bead)" ${OUTLINE}/><circle r="84" fill="#7A4E0E"/>
     ${repeatOnCircle(32, 93, drawBead(9))}
     ${repeatOnCircle(10, 57, drawPetal(58, petalMaterial))}
     ${repeatOnCircle(14, 34, drawBead(8, 'diamond'))}
     ${drawStone(27, centerMaterial)}`,
  );

export const drawPearlDrop = radius =>
  transformShape(
    { scale: radius / 10 },
    `<path d="M0 0V44" stroke="#D9A93A" stroke-width="2"/>
     ${transformShape({ y: 12 }, drawBead(5))}
     ${transformShape({ y: 28 }, drawBead(10, 'pearl'))}
     ${transformShape({ y: 42 }, drawBead(4))}`,
  );

const LOTUS = [-72, 72, -36, 36, 0]
  .map(angle =>
    transformShape(
      { y: 17, angle, scale: 1 - Math.abs(angle) / 300 },
      `<path d="M0 0Q-17-20 0-42Q17-20 0 0Z" fill="#F7D878" ${OUTLINE}/>`,
    ),
  )
  .join('');

export const drawCoin = radius =>
  transformShape(
    { scale: radius / 50 },
    `<circle r="52" opacity=".3"/><circle r="50" fill="url(#gold)" ${OUTLINE}/>
     <circle r="44.5" fill="none" stroke="#7A4E0E" stroke-width="3" stroke-dasharray="0 7" stroke-linecap="round"/>
     <circle r="39" fill="url(#bead)" ${OUTLINE}/>${LOTUS}`,
  );

export const drawSparkle = radius =>
  transformShape(
    { scale: radius / 10 },
    '<path d="M0-10Q.7-.7 10 0Q.7.7 0 10Q-.7.7-10 0Q-.7-.7 0-10Z" fill="#FFF8DC"/>',
  );
