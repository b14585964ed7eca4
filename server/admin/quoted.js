const QUOTED_LENGTH = 40;

export const quoted = text =>
  text.length > QUOTED_LENGTH
    ? `"${text.slice(0, QUOTED_LENGTH)}…"`
    : `"${text}"`;
