import fp from 'fastify-plugin';
import { checkJsonSize } from './jsonSize.js';
import { cleanText } from './text.js';

// JSON can carry a NUL or half of a surrogate pair only as one of these escapes,
// so most bodies need no second look.
const RISKY_ESCAPE = /\\u(0000|d[89a-f])/i;

/** Reads a JSON body, once it is known to fit in memory, into storable values. */
export default fp(async function jsonBody(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request, bytes) => {
      if (bytes.length === 0) {
        return undefined;
      }
      await app.waitForEarlierUploads(request);
      checkJsonSize(bytes);
      const text = bytes.toString();
      const body = await new Promise((resolve, reject) =>
        parseJson(request, text, (error, value) =>
          error ? reject(error) : resolve(value),
        ),
      );
      return RISKY_ESCAPE.test(text) ? cleanText({ body }).body : body;
    },
  );
});
