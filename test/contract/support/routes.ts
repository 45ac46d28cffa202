import {paths} from '../../../docs/openapi.json';

/** Every route of the server, such as `PUT /reports/{id}`. */
export const ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
);
