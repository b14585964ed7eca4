import { STATUS_CODES } from 'node:http';

const CLIENT_ERRORS = {
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'timeout', 'The request took too long.'],
  // Not 400, which would tell a phone that its event can never be accepted.
  HPE_INVALID_EOF_STATE: [408, 'incomplete', 'The request was cut short.'],
  HPE_HEADER_OVERFLOW: [431, 'too_large', 'The headers are too large.'],
};
const NOT_HTTP = [400, 'bad_request', 'The request is not valid HTTP.'];

/** Answers what Node's HTTP parser refuses, where there is no reply object yet. */
export function replyToClientError(error, socket) {
  if (socket.writable && error.code !== 'ECONNRESET') {
    const [status, code, sentence] = CLIENT_ERRORS[error.code] ?? NOT_HTTP;
    const body = JSON.stringify({ code, error: sentence });
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
