import { brokenFile } from './faults.js';

const DECLARED = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([^"']{1,40})["']/;

/** As XML prescribes: by the first bytes, then by the declaration, else UTF-8. */
function encodingOf(start) {
  if (start[0] === 0xff || start[1] === 0) {
    return 'utf-16le';
  }
  if (start[0] === 0xfe || start[0] === 0) {
    return 'utf-16be';
  }
  const declared = DECLARED.exec(start.toString('latin1', 0, 500))?.[1];
  // Some programs declare UTF-16 and save UTF-8.
  return !declared || /^utf/i.test(declared) ? 'utf-8' : declared;
}

/** Turns a file's chunks of bytes into chunks of text. */
export async function* textOf(chunks) {
  let encoding;
  let decoder;
  function decode(bytes, options) {
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      return decoder.decode(bytes, options);
    } catch {
      throw brokenFile(
        `The file cannot be read as ${encoding.toUpperCase()} text. Unzip it if it is an archive, or save it as UTF-8.`,
      );
    }
  }
  for await (const bytes of chunks) {
    encoding ??= encodingOf(bytes);
    yield decode(bytes, { stream: true });
  }
  if (decoder) {
    yield decode();
  }
}
