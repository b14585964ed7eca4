import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

const MAX_UNPACKED_BYTES = 200 * 2 ** 20;

function unpackedSize(bytes) {
  let size = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      size += originalSize;
      return false;
    },
  });
  return size;
}

const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;

/** The library reads a failed formula as an empty cell. As text, it shows its #N/A. */
function withErrorsAsText(bytes) {
  const parts = unzipSync(bytes);
  for (const name of Object.keys(parts).filter(each => each.endsWith('.xml'))) {
    const xml = Buffer.from(parts[name]).toString('latin1');
    parts[name] = Buffer.from(xml.replace(ERROR_CELL, '$1"str"'), 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

const textOf = cell =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

async function read(bytes) {
  if (unpackedSize(bytes) > MAX_UNPACKED_BYTES) {
    return { problem: 'too_large' };
  }
  const sheets = await readExcelFile(new Blob([withErrorsAsText(bytes)]));
  return {
    sheets: sheets.map(({ sheet, data }) => ({
      sheet,
      rows: data.map(cells => cells.map(textOf)),
    })),
  };
}

read(workerData)
  .catch(() => ({ problem: 'unreadable' }))
  .then(outcome => parentPort.postMessage(outcome));
