// The client's usual timeout is too short to send a file over a slow mobile network.
const UPLOAD_TIMEOUT_MS = 120000;

const convertToFormData = values => {
  const formData = new FormData();
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) {
      formData.append(name, value);
    }
  }
  return formData;
};

/**
 * Returns the axios config of a multipart POST. file is { uri, name, mimeType } from a picker:
 * React Native streams it from uri. onProgress receives the fraction sent, from 0 to 1.
 */
export const buildUploadRequest = ({ url, file, fields, onProgress }) => ({
  url,
  method: 'POST',
  // Android fails a multipart request that lacks this header or the file's type.
  headers: { 'Content-Type': 'multipart/form-data' },
  data: {
    ...fields,
    file: {
      uri: file.uri,
      name: file.name,
      type: file.mimeType ?? 'application/octet-stream',
    },
  },
  transformRequest: convertToFormData,
  timeout: UPLOAD_TIMEOUT_MS,
  onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
});
