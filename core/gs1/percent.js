/**
 * A broken escape becomes a character that no AI allows, so that the value is
 * refused and not read as something else.
 */
export const percentDecode = text =>
  text.includes('%')
    ? text.replace(/%([\da-f]{2})?/gi, (_, hex) =>
        hex ? String.fromCharCode(parseInt(hex, 16)) : '\ufffd',
      )
    : text;

const escapeOf = char => `%${char.charCodeAt(0).toString(16).toUpperCase()}`;

export const escapeForUrn = text => text.replace(/["%&/<>?]/g, escapeOf);

export const escapeForLink = text =>
  text.replace(/["%&/<>?!'()*+,:;=]/g, escapeOf);
