/** JSON lines that hold no header, query or body, since any may carry a secret. */
export const loggerOptions = ({ level, stream }) => ({
  level,
  stream,
  // The WebSocket plugin logs a whole address under this name.
  redact: ['path'],
  serializers: {
    req: ({ method, url, ip }) => ({ method, path: url.split(/[?#;]/)[0], ip }),
    // A database error's other fields can quote a whole row.
    err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
  },
});
