import { isDeepStrictEqual } from 'node:util';
import { addFlag } from '../../core/index.js';
import { remainderOf } from '../../core/pickLists.js';
import { CONFIG_CHANGED } from '../company/context.js';
import { announce } from '../ledger/scope.js';
import { findList, picksOf } from './queries.js';
import { tallyEvent } from './tallyEvent.js';

const NOTHING = { lines: [], unlisted: 0 };

/** An event's PickLines, given the `remainder` that earlier events left. */
async function countAgainst(scope, decided, list, remainder) {
  const [asOffered, asOrdered] = await tallyEvent(scope, decided, list, [
    remainder,
    list.lines,
  ]);
  // A phone is not offered lines that are complete. Goods that fit none of the
  // others may still be too many of those.
  const { picked, unlisted } = asOffered.unlisted > 0 ? asOrdered : asOffered;
  const left = new Map(remainder.map(line => [line.gtin, line.expectedQty]));
  const lines = list.lines
    .map(({ gtin }) => ({
      gtin,
      expectedQty: left.get(gtin) ?? 0,
      scannedQty: picked.get(gtin) ?? 0,
    }))
    .filter(line => line.expectedQty + line.scannedQty > 0);
  return { lines, unlisted };
}

function addPickFlags(flags, { event, list, earlier, pick }) {
  if (
    pick.unlisted > 0 ||
    pick.lines.some(line => line.scannedQty > line.expectedQty)
  ) {
    addFlag(flags, 'over_pick');
  }
  if (
    earlier.some(other => other.closesList) ||
    (list.withdrawnAt ?? Infinity) <= event.recordTime
  ) {
    addFlag(flags, 'list_closed');
  }
  if (list.counterpartGln && list.counterpartGln !== event.counterpartGln) {
    addFlag(flags, 'other_counterpart');
  }
}

async function openOrClose(scope, list, picks) {
  const isOpen =
    list.withdrawnAt === null &&
    !picks.some(pick => pick.closesList) &&
    remainderOf(list.lines, picks).length > 0;
  await scope.db
    .updateTable('pickLists')
    .set({ closedAt: isOpen ? null : (list.closedAt ?? scope.now) })
    .where('id', '=', list.id)
    .execute();
}

/** Takes an event off its picking list, or puts a voided one back. One of the ledger's checks. */
export async function countPick(scope, decided, { flags, checkAgain }) {
  const { db, tenantId } = scope;
  const { event } = decided;
  const list =
    event.pickListId && (await findList(scope, tenantId, event.pickListId));
  if (list?.op !== event.op || list.locationGln !== event.siteGln) {
    return;
  }
  const identity = { tenantId, eventId: event.id };
  await db
    .insertInto('picks')
    .values({ ...identity, listId: list.id, lines: '[]', unlisted: 0 })
    .onConflict(conflict => conflict.doNothing())
    .execute();

  const picks = await picksOf(scope, list.id);
  const at = picks.findIndex(({ id }) => id === event.id);
  const [earlier, later] = [picks.slice(0, at), picks.slice(at + 1)];
  const pick = event.voided
    ? NOTHING
    : await countAgainst(
        scope,
        decided,
        list,
        remainderOf(list.lines, earlier),
      );
  addPickFlags(flags, { event, list, earlier, pick });

  const counted = { ...picks[at], ...pick };
  await openOrClose(scope, list, picks.with(at, counted));
  if (event.closesList || !isDeepStrictEqual(counted, picks[at])) {
    await db
      .updateTable('picks')
      .set({ lines: JSON.stringify(pick.lines), unlisted: pick.unlisted })
      .where(eb => eb.and(identity))
      .execute();
    later.forEach(({ id }) => checkAgain(id));
    announce(scope, CONFIG_CHANGED, event.siteGln);
  }
}
