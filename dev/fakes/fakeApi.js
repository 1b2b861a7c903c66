import { ERROR_STATUSES } from '@ponthuli/domain/errorCodes.js';
import { AxiosError } from 'axios';

const ID_PATTERN = /[0-9a-f-]{36}/g;

/** Returns a responder that fails with an API error code. */
export const failWithCode =
  (code, details = {}) =>
  () => {
    const response = {
      status: ERROR_STATUSES[code],
      data: { error: { code, message: code, details } },
    };
    throw new AxiosError(
      code,
      AxiosError.ERR_BAD_REQUEST,
      null,
      null,
      response,
    );
  };

export const failWithNetworkError = () => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
};

/**
 * Creates an in-memory API with no business rules. responses maps a route, such as
 * "GET /shops/:id", to a body or to a function of the request. Tests may change it later.
 */
export const createFakeApi = responses => {
  const requests = [];

  const findRoute = ({ method, url }) => {
    const requestedRoute = `${method.toUpperCase()} ${url.replace(ID_PATTERN, ':id')}`;
    return (
      Object.keys(responses).find(
        route => route.replace(/:\w+/g, ':id') === requestedRoute,
      ) ?? requestedRoute
    );
  };

  const handleRequest = async config => {
    const { url, params, headers, data } = config;
    const route = findRoute(config);
    const request = {
      route,
      url,
      params,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    requests.push(request);
    const response =
      route in responses ? responses[route] : failWithCode('NOT_FOUND');
    const body =
      typeof response === 'function' ? await response(request) : response;
    return { status: 200, headers: {}, config, data: body };
  };

  return {
    responses,
    requests,
    axiosAdapter: handleRequest,
    listRequests: route => requests.filter(request => request.route === route),
  };
};
