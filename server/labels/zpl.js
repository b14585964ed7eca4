/** Dots in a millimetre, by a printer's stated resolution. */
export const DOTS_PER_MM = { 203: 8, 300: 12 };

// In millimetres. The layout fits both A6 and 4 by 6 inches.
const MARGIN = 6;
const TEXT_HEIGHT = 4;
const LINE_HEIGHT = 5;
const SYMBOL = { left: 11, top: 100, module: 0.5, height: 32 };

// ^FB could wrap, but it reads a backslash in the text as a command.
const LINE = /\S.{0,31}(?=\s|$)|\S{32}/gu;

const START_C_AND_FNC1 = '>;>8';

/** For ^FH: each byte of anything that a printer could take for a command. */
const escaped = text =>
  text.replace(/[^A-Za-z0-9 ().-]/gu, character =>
    Buffer.from(character).toString('hex').toUpperCase().replace(/../g, '_$&'),
  );

/** One label for each SSCC, under the company's name and the note. */
export function zplOf({ companyName, note, ssccs }, dpi) {
  const dots = mm => mm * DOTS_PER_MM[dpi];
  const at = (left, top) => `^FO${dots(left)},${dots(top)}`;
  const text = (left, top, height, words) =>
    `${at(left, top)}^A0N,${dots(height)},${dots(height)}^FH^FD${escaped(words)}^FS`;
  const heading = [companyName, note]
    .flatMap(words => words.match(LINE) ?? [])
    .map((line, row) =>
      text(MARGIN, MARGIN + row * LINE_HEIGHT, TEXT_HEIGHT, line),
    );
  const { left, top, module, height } = SYMBOL;
  const label = sscc => [
    '^XA^CI28',
    ...heading,
    text(MARGIN, top - 15, TEXT_HEIGHT, 'SSCC'),
    text(MARGIN, top - 10, 8, sscc),
    `${at(left, top)}^BY${dots(module)}^BCN,${dots(height)},N,N,N,N^FD${START_C_AND_FNC1}00${sscc}^FS`,
    text(left + 12, top + height + 2, 5, `(00) ${sscc}`),
    '^XZ\n',
  ];
  return ssccs.flatMap(label).join('\n');
}
