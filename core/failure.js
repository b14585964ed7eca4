/** An error with a stable `code`, by which a screen chooses its message. */
export const failure = (code, message, facts) =>
  Object.assign(new Error(message), facts, { code });
