import { isOutage } from '../db/outage.js';
import { ApiError, badRequest, tooLarge } from '../errors.js';
import { fieldAtFault } from './validation.js';

const unavailable = () =>
  new ApiError(
    503,
    'unavailable',
    'The server cannot use its database just now. Try again shortly.',
  );

const unknownAddress = () =>
  new ApiError(404, 'not_found', 'There is nothing at this address.');

function refusalFor(error, request) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return badRequest(error.message, fieldAtFault(error.validation));
  }
  switch (error.code) {
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return badRequest('The request body is not valid JSON.');
    case 'FST_ERR_BAD_URL':
      return badRequest('The address is not valid.');
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return unknownAddress();
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return tooLarge(request.routeOptions.bodyLimit);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new ApiError(
        415,
        'unsupported_type',
        'This address does not take a body of that Content-Type.',
      );
  }
  const { statusCode } = error;
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(
      statusCode,
      statusCode === 413 ? 'too_large' : 'bad_request',
      `The request was refused: ${error.message}.`,
    );
  }
  return isOutage(error)
    ? unavailable()
    : new ApiError(
        500,
        'internal',
        `The server failed. Its log has the details under ${request.id}.`,
      );
}

/** Sets the status and headers of a refusal, and gives its `{ code, error }`. */
export function prepareRefusal(error, request, reply) {
  const { status, code, message, extra } = refusalFor(error, request);
  if (status >= 500 && !(error instanceof ApiError)) {
    request.log.error({ err: error }, 'request failed');
  }
  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  // Closing on a client that is still sending would reset the connection before
  // it read the reply. The rest of its body is discarded as it comes.
  if (status === 413) {
    reply.removeHeader('connection');
  }
  reply.code(status).removeHeader('content-disposition');
  return { code, error: message, ...extra };
}

export function replyWithError(error, request, reply) {
  reply.type('application/json').send(prepareRefusal(error, request, reply));
}

export const replyNotFound = (request, reply) =>
  replyWithError(unknownAddress(), request, reply);
