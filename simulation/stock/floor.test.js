import { test } from 'node:test';
import { judgeAgainstFloor } from './againstFloor.js';
import { playSeeds, SEEDS } from './seeds.js';

test(`the server, the phones and EPCIS match the floor over ${SEEDS} seeds`, t =>
  playSeeds(t, {
    judge: judgeAgainstFloor,
    meets: [
      'late events',
      'records withdrawn',
      "scanned while in a colleague's draft",
      'received before its shipment was confirmed',
      'topped up before receipt',
      'tote reused',
      'declared empty',
    ],
  }));
