import assert from 'node:assert/strict';
import { isPostgres } from '../../server/testing/index.js';
import { askServer, assertAllAgree } from './checks.js';
import { play } from './play.js';
import { startWorld } from './world.js';

const USUAL_SEEDS = 100;
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
export const SEEDS = Number(
  process.env.SEEDS ?? (isPostgres ? 10 : USUAL_SEEDS),
);

// Each seed leaves a company behind, and the database is held in memory.
const SEEDS_PER_DATABASE = 50;

function tallyAnswers({ uploads, voided, tally }, { events, records }) {
  let latest = '';
  for (const { body } of uploads.values()) {
    tally('events');
    tally('late events', Number(body.eventTime < latest));
    latest = body.eventTime > latest ? body.eventTime : latest;
  }
  tally('voids', voided.size);
  tally('records withdrawn', records.filter(r => r.errorDeclaration).length);
  events.forEach(({ flags }) => flags.forEach(({ flag }) => tally(flag)));
}

/** Plays one seed, and gives it to `judge`. A failure comes with the day's `story`. */
export async function playSeed(world, seed, { judge, ...options }) {
  const story = [];
  const note = text =>
    story.push(`${new Date(world.now()).toISOString().slice(11, 23)} ${text}`);
  try {
    const day = await play(world, seed, { ...options, note });
    const answers = await askServer(day.company);
    await judge(day, answers);
    await assertAllAgree(day, answers);
    tallyAnswers(day, answers);
    day.operators.forEach(({ phone }) => phone.kill());
  } catch (cause) {
    story.push(`Run it again with FIRST_SEED=${seed} SEEDS=1`);
    throw new Error(story.join('\n'), { cause });
  }
}

/** Plays every seed. A run of the usual length must meet each case in `meets`. */
export async function playSeeds(t, { meets, ...options }) {
  const met = {};
  const tally = (name, count = 1) => (met[name] = (met[name] ?? 0) + count);
  let world;
  t.after(() => world.close());
  for (let played = 0; played < SEEDS; played += 1) {
    if (played % SEEDS_PER_DATABASE === 0) {
      await world?.close();
      world = await startWorld();
    }
    await playSeed(world, FIRST_SEED + played, { ...options, tally });
  }
  t.diagnostic(JSON.stringify(met));
  if (SEEDS >= USUAL_SEEDS) {
    meets.forEach(name => assert.ok(met[name], `never met: ${name}`));
  }
}
