import { SIGNED_IN } from '../support/callers.js';

export default [
  {
    route: 'GET /shops/:id',
    allowed: SIGNED_IN,
    buildRequest: ({ shop }) => ({ params: { id: shop.id } }),
  },
];
