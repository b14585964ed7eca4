import fp from 'fastify-plugin';
import { badRequest } from '../errors.js';
import { checkJsonSize } from './jsonSize.js';

// JSON can carry a NUL or half of a surrogate pair only as one of these escapes,
// so most bodies need no second look.
const RISKY_ESCAPE = /\\u(0000|d[89a-f])/i;

/**
 * PostgreSQL stores neither a NUL, which is refused, nor half of a surrogate
 * pair, which is what cutting an emoji leaves and becomes U+FFFD.
 */
function cleanText(root) {
  const pending = [root];
  while (pending.length > 0) {
    const holder = pending.pop();
    for (const [name, value] of Object.entries(holder)) {
      if (typeof value === 'string') {
        if (value.includes('\0')) {
          throw badRequest('Text cannot contain a NUL character.');
        }
        holder[name] = value.toWellFormed();
      } else if (value !== null && typeof value === 'object') {
        pending.push(value);
      }
    }
  }
  return root;
}

/** Sees that all text in a request can be stored. */
export default fp(async function storableText(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');

  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request, bytes) => {
      if (bytes.length === 0) {
        return undefined;
      }
      await app.takeTurn(request);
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

  app.addHook('preValidation', async request => {
    cleanText([request.query, request.params]);
  });
});
