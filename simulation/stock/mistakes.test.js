import { test } from 'node:test';
import { judgeInAnyOrder } from './inAnyOrder.js';
import { playSeeds, SEEDS } from './seeds.js';

test(`wrong scans and voids end alike in any order over ${SEEDS} seeds`, t =>
  playSeeds(t, {
    withMistakes: true,
    judge: judgeInAnyOrder,
    meets: ['voids', 'rejected', 'not_in_stock', 'label_differs', 'expired'],
  }));
