/** Declares an address that a signed-in phone reads. `read` takes the request's `auth`. */
export const offerToPhones = (app, url, { summary, reply, preHandler }, read) =>
  app.get(
    url,
    {
      onRequest: app.requireOperator,
      preHandler,
      schema: { summary, response: { 200: reply } },
    },
    request => read(request.auth),
  );
