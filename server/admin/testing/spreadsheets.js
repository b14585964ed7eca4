import writeExcelFile from 'write-excel-file/node';
import { checkDigit } from '../../../core/gs1/index.js';

/** An .xlsx file, from the rows of each sheet by its name. */
export const workbookOf = sheets =>
  writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  ).toBuffer();

const gtinOf = digits => `${digits}${checkDigit(String(digits))}`;

/** A CSV file of products, of which every tenth has an alternate GTIN. */
export function manyProducts(count) {
  const rows = Array.from({ length: count }, (_, at) =>
    [
      gtinOf(952200000000 + at),
      `Apósito estéril ${at}`,
      at % 10 === 0 ? gtinOf(952300000000 + at) : '',
    ].join(),
  );
  return Buffer.from(`GTIN,Name,Alternate GTINs\n${rows.join('\n')}`);
}
