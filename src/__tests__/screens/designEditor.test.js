import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { failWithCode } from '../../../dev/fakes/fakeApi';
import catalogueResponses, {
  createFakeImage,
  DESIGN,
  OFFER,
} from '../../../dev/fakes/responses/catalogue';
import { SHOP } from '../../../dev/fakes/responses/entities';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressRadio,
  waitForRequest,
} from '../support/interactions';
import { getCurrentRoute, renderApp } from '../support/renderApp';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

const ASSET = { uri: 'file:///cache/ring.jpg', type: 'image/jpeg' };

const renderEditor = async responses => {
  const { fakeApi } = await renderApp({
    role: 'manager',
    route: 'CatalogueEditor',
    responses: { ...catalogueResponses, ...responses },
  });
  return fakeApi;
};

const addPhotoToDesign = async responses => {
  const fakeApi = await renderEditor(responses);
  await pressButton('Temple jhumkas');
  await pressButton('Add photo');
  return fakeApi;
};

beforeEach(() => launchImageLibrary.mockResolvedValue({ assets: [ASSET] }));

test('a new design is saved with its uploaded image', async () => {
  const fakeApi = await renderEditor();
  await pressButton('Add design');
  await pressButton('Add photo');
  await screen.findByLabelText('Remove photo 1');
  await fillField('Title', 'Ruby ring');
  await fillField('Weight in grams', '5.6');

  await pressButton('Save');

  expect((await waitForRequest(fakeApi, 'POST /designs')).body).toEqual({
    shopId: SHOP.id,
    kind: 'arrival',
    title: 'Ruby ring',
    imageUrls: [createFakeImage(3).url],
    weightG: 5.6,
    purity: null,
    priceNote: null,
    validFrom: null,
    validTo: null,
  });
});

test('a removed image is not saved', async () => {
  const fakeApi = await renderEditor();
  await pressButton('Temple jhumkas');

  await pressButton('Remove photo 1');
  await pressButton('Save');

  const { body } = await waitForRequest(fakeApi, 'PATCH /designs/:id');
  expect(body.imageUrls).toEqual([DESIGN.imageUrls[1]]);
});

test('an offer that ends before it starts shows an error', async () => {
  await renderEditor();
  await pressRadio('Offers');
  await pressButton('Add offer');
  await fillField('Title', 'Aadi offer');
  await pressButton('Last day');
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', '2027-01-07'),
  );

  await pressButton('Save');

  expect(
    await screen.findByText('The last day cannot be before the first'),
  ).toBeOnTheScreen();
});

test('deleting a design with unsaved input returns to the list', async () => {
  const fakeApi = await renderEditor();
  await pressButton('Temple jhumkas');
  await fillField('Title', 'Jhumkas');

  await pressButton('Delete');
  await pressDialogButton('Delete');

  await waitForRequest(fakeApi, 'DELETE /designs/:id');
  await waitFor(() => expect(getCurrentRoute().name).toBe('CatalogueEditor'));
});

test.each([
  ['Showing now', {}],
  ['Starts later', { isPublished: false, validFrom: '2027-01-09' }],
  ['Ended', { isPublished: false, validTo: '2027-01-07' }],
])('an offer is labelled "%s" with %j', async (expectedLabel, fields) => {
  await renderEditor({
    'GET /designs': { items: [{ ...OFFER, ...fields }], nextCursor: null },
  });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

describe('adding photos', () => {
  test('asks the picker for JPEG images, up to the remaining count', async () => {
    await addPhotoToDesign();

    expect(launchImageLibrary).toHaveBeenLastCalledWith({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
      quality: 0.9,
      maxWidth: 1600,
      maxHeight: 1600,
      selectionLimit: 4,
    });
  });

  test('stops at 6 images if the picker returns more', async () => {
    launchImageLibrary.mockResolvedValue({ assets: Array(9).fill(ASSET) });
    let imageIndex = 10;

    const fakeApi = await addPhotoToDesign({
      'POST /images': () => createFakeImage(imageIndex++),
    });
    await screen.findByLabelText('Remove photo 6');

    expect(fakeApi.listRequests('POST /images')).toHaveLength(4);
  });

  test('disables Save during the upload', async () => {
    await addPhotoToDesign({ 'POST /images': () => new Promise(() => {}) });

    await screen.findByText('Sending photo 1 of 1 · 0%');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('shows why an upload failed', async () => {
    await addPhotoToDesign({ 'POST /images': failWithCode('IMAGE_TOO_LARGE') });

    expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  });

  test('uploads nothing if the user cancels', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    const fakeApi = await addPhotoToDesign();

    expect(fakeApi.listRequests('POST /images')).toEqual([]);
  });

  test('says when the photo library cannot open', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

    await addPhotoToDesign();

    expect(await screen.findByText(/open your photos/)).toBeOnTheScreen();
  });
});
