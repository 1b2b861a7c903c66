import {
  drawAttigai,
  drawKasuMalai,
  drawMangaMalai,
  drawPearlHaram,
} from './illustrations/necklaces.js';
import {
  drawBangles,
  drawCoins,
  drawJhumkas,
  drawRing,
} from './illustrations/ornaments.js';

// Oldest first. shopIndex is an index of DEMO_SHOPS. offerDays holds an offer's first and
// last day, relative to today.
export const DEMO_DESIGNS = [
  {
    shopIndex: 1,
    title: 'Three-row pearl haram',
    weightG: 28.4,
    priceNote: 'Making charge 10%. Pearls are priced separately.',
    illustration: { drawPiece: drawPearlHaram, background: 'teal' },
    isFavourite: true,
  },
  {
    shopIndex: 1,
    title: 'Lotus coin, one sovereign',
    weightG: 8,
    priceNote: 'No wastage charge',
    illustration: { drawPiece: drawCoins, background: 'maroon' },
  },
  {
    shopIndex: 1,
    title: 'Gold coin week',
    priceNote: '₹100 off each gram on coins of 4 g and above',
    offerDays: [-2, 5],
    illustration: {
      drawPiece: drawCoins,
      background: 'green',
      bannerLines: ['GOLD COIN WEEK', '₹100 OFF', 'on every gram'],
    },
  },
  {
    shopIndex: 0,
    title: 'Emerald attigai',
    weightG: 32.15,
    priceNote: 'Making charge 14%. Stones are priced separately.',
    illustration: { drawPiece: drawAttigai, background: 'maroon' },
  },
  {
    shopIndex: 0,
    title: 'Ruby flower ring',
    weightG: 5.6,
    priceNote: 'Making charge 9%. Resized free.',
    illustration: { drawPiece: drawRing, background: 'teal' },
  },
  {
    shopIndex: 0,
    title: 'Manga malai',
    weightG: 56.8,
    priceNote: 'Making charge 14%',
    illustration: { drawPiece: drawMangaMalai, background: 'plum' },
    isFavourite: true,
  },
  {
    shopIndex: 0,
    title: 'Kemp bangle set',
    weightG: 40.25,
    priceNote: 'Making charge 11%. Sizes 2.4 to 2.8.',
    illustration: { drawPiece: drawBangles, background: 'navy' },
    isFavourite: true,
  },
  {
    shopIndex: 0,
    title: 'Lotus kasu malai',
    weightG: 48,
    priceNote: 'Making charge 10%',
    illustration: {
      drawPiece: drawKasuMalai,
      background: 'green',
      closeUpOrigin: [-280, -100],
    },
  },
  {
    shopIndex: 0,
    title: 'Temple jhumkas',
    weightG: 16.42,
    priceNote: 'Making charge 12%. None on the gold saved in a scheme.',
    illustration: {
      drawPiece: drawJhumkas,
      background: 'maroon',
      closeUpOrigin: [-72, -190],
    },
    isFavourite: true,
  },
  {
    shopIndex: 0,
    title: 'Wedding season bangles',
    priceNote: 'No wastage charge on bangles of 24 g and above',
    offerDays: [-10, 35],
    illustration: {
      drawPiece: drawBangles,
      background: 'navy',
      bannerLines: ['WEDDING SEASON', 'ZERO', 'wastage on bangles'],
    },
  },
  {
    shopIndex: 0,
    title: 'Festival offer on temple jewellery',
    priceNote: '25% off making charges on all temple jewellery',
    offerDays: [-3, 12],
    illustration: {
      drawPiece: drawMangaMalai,
      background: 'maroon',
      bannerLines: ['FESTIVAL OFFER', '25% OFF', 'on making charges'],
    },
  },
];
