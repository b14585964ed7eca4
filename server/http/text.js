import fp from 'fastify-plugin';
import { badRequest } from '../errors.js';

/**
 * PostgreSQL stores neither a NUL, which is refused, nor half of a surrogate
 * pair, which is what cutting an emoji leaves and becomes U+FFFD.
 */
export function cleanText(root) {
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

/** Sees that all text in an address can be stored. */
export default fp(async function storableText(app) {
  app.addHook('preValidation', async request => {
    cleanText([request.query, request.params]);
  });
});
