import { ApiError } from '../../errors.js';
import { changeCatalogue } from '../catalogue/change.js';
import { IMPORTED } from '../schemas.js';

/** Declares the route that hands a CSV body to `importFile(scope, bytes)`. */
export function offerImport(app, route, { path, summary, importFile }) {
  route(
    'POST',
    path,
    { summary, consumes: ['text/csv'], reply: IMPORTED },
    (tenantId, { body }) => {
      if (!Buffer.isBuffer(body)) {
        throw new ApiError(
          415,
          'unsupported_type',
          'Send the file as text/csv.',
        );
      }
      return changeCatalogue(app, tenantId, scope => importFile(scope, body));
    },
  );
}
