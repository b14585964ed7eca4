import { STATUS_CODES } from 'node:http';
import { OUR_NAMESPACE } from '../../core/epcis/documents.js';
import { ApiError } from '../errors.js';
import { prepareRefusal } from '../http/errorReplies.js';

const VERSION = '2.0.0';
const STANDARDS = ['EPCIS', 'CBV'];

const HEADERS = {
  ...Object.fromEntries(
    STANDARDS.flatMap(standard =>
      ['Version', 'Min', 'Max'].map(end => [`GS1-${standard}-${end}`, VERSION]),
    ),
  ),
  'GS1-Extensions': `sct=${OUR_NAMESPACE}`,
};

const EXCEPTIONS = {
  400: 'ValidationException',
  401: 'SecurityException',
  403: 'SecurityException',
  404: 'NoSuchNameException',
  406: 'NotAcceptableException',
  413: 'CaptureLimitExceededException',
  414: 'URITooLongException',
  415: 'UnsupportedMediaTypeException',
  422: 'ValidationException',
};

export const notAcceptable = sentence =>
  new ApiError(406, 'not_acceptable', sentence);

/** Below 0 for a version older than ours, and NaN for what is no version. */
function comparedWithOurs(version) {
  const [major, minor = 0, patch = 0] = version.split('.').map(Number);
  return /^\d+(\.\d+)*$/.test(version) ? major - 2 || minor || patch : NaN;
}

function checkVersions(headers) {
  for (const standard of STANDARDS) {
    const [min, max] = ['min', 'max'].map(end =>
      comparedWithOurs(
        headers[`gs1-${standard.toLowerCase()}-${end}`] ?? VERSION,
      ),
    );
    if (!(min <= 0 && max >= 0)) {
      throw notAcceptable(
        `Replies are in ${standard} ${VERSION}, which GS1-${standard}-Min or GS1-${standard}-Max rules out.`,
      );
    }
  }
}

/**
 * Gives a plugin's routes the headers and problem replies of GS1's REST
 * description. `exceptions` replaces the names that it gives to some statuses.
 */
export function addGs1Conventions(app, exceptions) {
  const names = { ...EXCEPTIONS, ...exceptions };
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(HEADERS);
  });
  app.addHook('preParsing', async request => checkVersions(request.headers));
  app.setErrorHandler((error, request, reply) => {
    const refusal = prepareRefusal(error, request, reply);
    const status = reply.statusCode;
    reply.type('application/problem+json').send({
      type: `epcisException:${names[status] ?? 'ImplementationException'}`,
      title: STATUS_CODES[status],
      status,
      detail: refusal.error,
      ...refusal,
    });
  });
}
