export const shortened = (text, length = 120) =>
  text.length > length ? `${text.slice(0, length).toWellFormed()}…` : text;

/** Somebody's text, as a refusal repeats it. */
export const quoted = text => `"${shortened(text, 40)}"`;
