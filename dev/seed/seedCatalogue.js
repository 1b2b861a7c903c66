import { addDays } from '@ponthuli/domain/dates.js';
import { addFavourite } from '../../server/src/features/designs/browseDesigns.js';
import { createDesign } from '../../server/src/features/designs/saveDesign.js';
import { uploadImage } from '../../server/src/features/images/uploadImage.js';
import { DEMO_DESIGNS } from './demoDesigns.js';
import {
  renderBanner,
  renderCloseUp,
  renderPiece,
} from './illustrations/renderIllustration.js';

const listRenderers = ({ bannerLines, closeUpOrigin }) => {
  if (bannerLines) {
    return [renderBanner];
  }
  return closeUpOrigin ? [renderPiece, renderCloseUp] : [renderPiece];
};

const uploadIllustration = (context, userId, illustration) =>
  Promise.all(
    listRenderers(illustration).map(async renderImage => {
      const buffer = await renderImage(illustration);
      const { url } = await uploadImage(context, userId, buffer);
      return url;
    }),
  );

const getKindFields = ({ offerDays }, today) =>
  offerDays
    ? {
        kind: 'offer',
        validFrom: addDays(today, offerDays[0]),
        validTo: addDays(today, offerDays[1]),
      }
    : { kind: 'arrival', purity: '22K' };

export const seedCatalogue = async (context, { users, shops }) => {
  const imageUrlLists = await Promise.all(
    DEMO_DESIGNS.map(({ illustration }) =>
      uploadIllustration(context, users.owner.id, illustration),
    ),
  );
  for (const [index, demoDesign] of DEMO_DESIGNS.entries()) {
    const { shopIndex, title, weightG, priceNote, isFavourite } = demoDesign;
    const { id } = await createDesign(context, shops[shopIndex].actors.owner, {
      title,
      weightG,
      priceNote,
      imageUrls: imageUrlLists[index],
      ...getKindFields(demoDesign, context.clock.getToday()),
    });
    if (isFavourite) {
      await addFavourite(context, users.customer.id, id);
    }
  }
};
