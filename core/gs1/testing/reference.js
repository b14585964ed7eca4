import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

// GS1's files are not part of the project. Tests read them from beside it.
const FOLDER = resolve('../shared/gs1');

/** Why tests of GS1's reference files must be skipped, or false. */
export const referenceMissing =
  !existsSync(FOLDER) && `GS1's reference files are not in ${FOLDER}`;

export const referencePath = name => resolve(FOLDER, name);

export const readReference = name => readFileSync(referencePath(name), 'utf8');

export const referenceLines = name =>
  readReference(name)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

const REASONS = {
  'check-digit': 'check_digit',
  charset: 'bad_character',
  date: 'bad_date',
  pairing: 'bad_pair',
  'too-long': 'bad_length',
  truncated: 'bad_length',
};

/** Each reference scan with its AIs, or the reason for which it is refused. */
export const referenceScans = () =>
  referenceLines('scans.jsonl').map(({ scan, ais, fault }) => ({
    scan,
    outcome: ais ?? REASONS[fault],
  }));
