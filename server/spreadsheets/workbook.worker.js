import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync } from 'fflate';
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

const textOf = cell =>
  cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');

async function read(bytes) {
  if (unpackedSize(bytes) > MAX_UNPACKED_BYTES) {
    return { problem: 'too_large' };
  }
  const sheets = await readExcelFile(new Blob([bytes]));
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
