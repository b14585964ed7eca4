import { objectOf } from '../http/schemas.js';

/**
 * The only way in which the console's routes are declared, so that none can lack
 * the guard. `handle` takes the tenant's id, the request and the reply.
 */
export const adminRouteOf =
  app =>
  (method, path, { reply = objectOf({}), options, ...schema }, handle) =>
    app.route({
      ...options,
      method,
      url: `/admin/api${path}`,
      onRequest: app.requireAdmin,
      schema: { ...schema, response: { 200: reply } },
      handler: async (request, response) =>
        (await handle(request.auth.tenantId, request, response)) ?? {},
    });

/** The `options` of a long download, whose HEAD Fastify would answer by reading it all. */
export const STREAMED = { exposeHeadRoute: false };
