import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

export const createHttpClient = axiosConfig =>
  axios.create({ timeout: REQUEST_TIMEOUT_MS, ...axiosConfig });

/** Converts an axios error to { status?, code, details }. A timeout has the code OFFLINE. */
export const parseHttpError = ({ response }) => {
  if (!response) {
    return { code: 'OFFLINE', details: {} };
  }
  // A response with no API error body comes from a proxy.
  const proxyCode =
    response.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'SERVICE_UNAVAILABLE';
  const { code = proxyCode, details = {} } = response.data?.error ?? {};
  return { status: response.status, code, details };
};
