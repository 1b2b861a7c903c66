/* global TextDecoder -- Hermes lacks it, and the Expo runtime installs it. */
import { fromByteArray } from 'base64-js';
import { buildUploadRequest } from '../../services/uploadRequest';
import { api } from '../../store/api';

const DOWNLOAD_TIMEOUT_MS = 120000;

/** With responseType "arraybuffer", the JSON body of an error also arrives as bytes. */
const parseDownloadBody = (bytes, _headers, status) => {
  if (status < 400) {
    return fromByteArray(new Uint8Array(bytes));
  }
  try {
    return JSON.parse(new TextDecoder().decode(new Uint8Array(bytes)));
  } catch {
    return null;
  }
};

const importExportApi = api.injectEndpoints({
  endpoints: build => ({
    importRegister: build.mutation({
      query: ({ shopId, dryRun, columnMapping, file, onProgress }) =>
        buildUploadRequest({
          url: '/imports',
          file,
          fields: {
            shopId,
            dryRun: String(dryRun),
            columnMapping: JSON.stringify(columnMapping),
          },
          onProgress,
        }),
      invalidatesTags: (_result, _error, { dryRun }) =>
        dryRun ? [] : ['Customer', 'Membership', 'Scheme'],
    }),
    downloadWorkbook: build.mutation({
      query: ({ url, params }) => ({
        url,
        params,
        responseType: 'arraybuffer',
        transformResponse: parseDownloadBody,
        timeout: DOWNLOAD_TIMEOUT_MS,
      }),
    }),
  }),
});

export const { useImportRegisterMutation, useDownloadWorkbookMutation } =
  importExportApi;
