import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { HEADER_SEARCH_ROWS } from './header.js';
import { fileRefusal } from './rows.js';

const READER = new URL('workbook.worker.js', import.meta.url);
const READER_HEAP_MB = 512;

const CAUSES = {
  unreadable:
    'The file is not an .xlsx workbook, or it has a password. Save it as .xlsx or CSV.',
  too_large:
    'The workbook has too many cells. Copy the table to a new one, or save it as CSV.',
};

// One stray cell in a far corner makes a small workbook a grid of billions, so
// a thread with a heap of its own reads it.
async function readSheets(bytes) {
  const reader = new Worker(READER, {
    workerData: bytes,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: READER_HEAP_MB },
  });
  try {
    const [outcome] = await once(reader, 'message');
    return outcome;
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      return { problem: 'too_large' };
    }
    throw error;
  }
}

/** One grid for each sheet that is not empty. */
export async function workbookGrids(bytes) {
  const { sheets, problem } = await readSheets(bytes);
  if (problem) {
    throw fileRefusal(CAUSES[problem]);
  }
  return sheets
    .filter(({ rows }) => rows.length > 0)
    .map(({ sheet, rows }) => ({
      sheet,
      firstRows: rows.slice(0, HEADER_SEARCH_ROWS),
      allRows: () => rows,
    }));
}
