import { idSchema } from '@ponthuli/domain/schemas/fields.js';
import express from 'express';
import { ApiError } from './ApiError.js';
import { createAuthenticator } from './middleware/authenticate.js';
import { parseJsonBody } from './middleware/parseJsonBody.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

const parseIdParameter = (request, response, next, value, name) => {
  const { success, data } = idSchema.safeParse(value);
  if (!success) {
    throw new ApiError('NOT_FOUND', `Path parameter ${name} is not a valid id`);
  }
  request.params[name] = data;
  next();
};

// The phone's HTTP cache would keep a user's data after sign-out.
const disableCaching = (request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/**
 * publicRouter is a plain Express router. router adds routes to it behind the
 * middleware that requires a bearer token and parses a JSON body.
 */
export const createRouters = context => {
  const publicRouter = express.Router();
  publicRouter.param('id', parseIdParameter);
  publicRouter.param('shopId', parseIdParameter);

  const middleware = [
    disableCaching,
    createAuthenticator(context),
    parseJsonBody,
  ];
  const router = {};
  for (const method of HTTP_METHODS) {
    router[method] = (path, ...handlers) =>
      publicRouter[method](path, middleware, handlers);
  }
  return { router, publicRouter };
};
