import { ApiError } from '../../ApiError.js';
import { getDesign } from './designQueries.js';
import { insertFavourite } from './favouriteQueries.js';

/** Returns the values that a design's isFavourite and isPublished depend on. */
export const createReader = ({ clock }, userId) => ({
  userId,
  today: clock.getToday(),
});

export const getPublishedDesign = async (context, userId, designId) => {
  const reader = createReader(context, userId);
  const design = await getDesign(context.pool, reader, designId);
  if (!design.isPublished) {
    throw new ApiError(
      'NOT_FOUND',
      `designId=${designId} is not published on ${reader.today}`,
    );
  }
  return design;
};

export const addFavourite = async (context, userId, designId) => {
  await getPublishedDesign(context, userId, designId);
  await insertFavourite(context.pool, {
    userId,
    designId,
    savedAt: context.clock.getNow(),
  });
};
