// eslint-disable-next-line @react-native/no-deep-imports -- Jest's global FormData is Node's.
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { createHttpClient } from '../../services/httpClient';
import { buildUploadRequest } from '../../services/uploadRequest';

const FILE = {
  uri: 'file:///cache/a.jpg',
  name: 'a.jpg',
  mimeType: 'image/jpeg',
};

/** Returns the config that axios passes to XMLHttpRequest. */
const captureRequest = async options => {
  const httpClient = createHttpClient({
    adapter: async config => ({ status: 200, config }),
  });
  const { config } = await httpClient.request(
    buildUploadRequest({ url: '/images', file: FILE, ...options }),
  );
  return config;
};

beforeAll(() => {
  global.FormData = NativeFormData;
});

test('the file is a part that React Native reads from its uri', async () => {
  const { data } = await captureRequest();

  expect(data.getParts()).toMatchObject([
    {
      uri: 'file:///cache/a.jpg',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="a.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('the request has the multipart content type', async () => {
  const { headers } = await captureRequest();

  expect(headers.getContentType()).toBe('multipart/form-data');
});

test('an undefined field is omitted', async () => {
  const { data } = await captureRequest({
    fields: { dryRun: 'true', columnMapping: undefined },
  });

  expect(data.getParts().map(part => part.fieldName)).toEqual([
    'dryRun',
    'file',
  ]);
});

test('onProgress receives the fraction sent', async () => {
  const onProgress = jest.fn();
  const { onUploadProgress } = await captureRequest({ onProgress });

  onUploadProgress({ progress: 0.25 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
