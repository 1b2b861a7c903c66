import { deleteUnusedImages } from './imageQueries.js';

export const imageJobs = [
  {
    name: 'deleteUnusedImages',
    cron: '30 21 * * *',
    run: ({ pool, clock }) => deleteUnusedImages(pool, clock.getNow()),
  },
];
