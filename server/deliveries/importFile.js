import { createHash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { partsOf as partsOfKey } from '../../core/index.js';
import { CONFIG_CHANGED } from '../company/context.js';
import { listLocations } from '../company/locations.js';
import { listPartners } from '../company/partners.js';
import { addressed } from './addressing.js';
import { actOnError, deliveriesInError } from './declaredErrors.js';
import { readFile } from './file/readFile.js';
import { fillInNames } from './headerNames.js';
import {
  discardFiles,
  discardParts,
  requireNotImported,
  stageFile,
} from './keptFiles.js';
import { levelsOf, newDeliveryId, partIdOf, partsOf } from './parts.js';
import { contentsOf } from './result.js';

// Some systems write the year 1 for a time that they lack, and history starts at 1970.
const EARLIEST_TIME = 1000;

const glnsOf = places => new Set(places.map(place => place.gln));

/** Stores a shipment's parts where nothing reads them yet. */
async function stageDelivery(app, file, { shipment, sourceGln, destGln }) {
  const { id: fileId, tenantId, userId } = file;
  const id = newDeliveryId();
  const levels = levelsOf(shipment);
  const hash = createHash('sha256').update(shipment.identity);
  for (const part of partsOf(shipment, levels)) {
    hash.update(part.codes);
    await app.db
      .insertInto('deliveryParts')
      .values({
        ...part,
        id: partIdOf(id, part.number),
        tenantId,
        fileId,
        deliveryId: id,
      })
      .execute();
    await yieldToEventLoop();
  }
  const { orderNumbers, tzOffset, sourceGlns } = shipment;
  const shippedAt = new Date(shipment.shippedAt).toISOString();
  const docNumber =
    shipment.docNumber ?? `DEL-${shippedAt.slice(0, 16).replace(/\D/g, '')}`;
  const shared = { id, docNumber, orderNumbers, sourceGln, destGln, shippedAt };
  return {
    fingerprint: hash.digest('base64url'),
    identity: shipment.identity,
    eventDigests: shipment.eventDigests,
    summary: { ...shared, ...contentsOf(shipment, levels) },
    heading: {
      ...shared,
      sourceGlns: [sourceGln, ...sourceGlns],
      // Goods that are announced ahead are expected from now on.
      time: Math.max(EARLIEST_TIME, Math.min(shipment.shippedAt, app.now())),
      tzOffset,
      userId,
      codeCount: shipment.keys.length,
    },
  };
}

/** Resolves to its summary. One that is known already keeps its first id. */
async function acceptDelivery({ db, tenantId }, fileId, staged) {
  const { fingerprint, identity, eventDigests, summary, heading } = staged;
  const first = await db
    .selectFrom('supplierDeliveries')
    .select('heading')
    .where(eb => eb.and({ tenantId, fingerprint }))
    .executeTakeFirst();
  if (first) {
    await db
      .deleteFrom('deliveryParts')
      .where('deliveryId', '=', summary.id)
      .execute();
    const { id, sourceGln, destGln } = JSON.parse(first.heading);
    return { ...summary, id, sourceGln, destGln, repeated: true };
  }
  await db
    .insertInto('supplierDeliveries')
    .values({
      id: summary.id,
      tenantId,
      fileId,
      fingerprint,
      identity,
      eventDigests: JSON.stringify(eventDigests),
      heading: JSON.stringify(heading),
    })
    .execute();
  return { ...summary, repeated: false };
}

/** What the header says of the goods that come to us, and of those who send them. */
function namesIn({ products, parties }, ours, partnerGln) {
  const gtins = new Set();
  const glns = new Set();
  for (const { shipment } of ours) {
    if (products.size > 0) {
      shipment.keys.forEach(key => gtins.add(partsOfKey(key).gtin));
    }
    (partnerGln ? [partnerGln] : shipment.sourceGlns).forEach(gln =>
      glns.add(gln),
    );
  }
  return {
    products: Array.from(products.values()).filter(({ gtin }) =>
      gtins.has(gtin),
    ),
    parties: Array.from(parties.values()).filter(({ gln }) => glns.has(gln)),
  };
}

/** A delivery that the file also announces again, unchanged, stands. */
async function actOnErrors(scope, { staged, content, partnerGln }) {
  const outcomes = [];
  for (const delivery of await deliveriesInError(
    scope,
    content.inError,
    partnerGln,
  )) {
    if (!staged.some(each => each.fingerprint === delivery.fingerprint)) {
      outcomes.push(await actOnError(scope, delivery, content.inError));
    }
  }
  return outcomes;
}

async function acceptFile(scope, fileId, reading) {
  const { staged, names, content } = reading;
  await requireNotImported(scope, scope.tenantId, fileId);
  const inError = await actOnErrors(scope, reading);
  const deliveries = [];
  for (const each of staged) {
    deliveries.push(await acceptDelivery(scope, fileId, each));
  }
  const productsAdded = await fillInNames(scope, names);
  return scope.db
    .updateTable('deliveryFiles')
    .set({
      state: 'accepted',
      finishedAt: scope.now,
      result: JSON.stringify({
        deliveries,
        inError,
        ignored: content.ignored.list(),
        productsAdded,
      }),
    })
    .where('id', '=', fileId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Reads a supplier's file whole and then accepts it in one transaction. Nothing
 * shows before that, and from then on its deliveries are applied whatever
 * happens to the server. Resolves to its row of `deliveryFiles`.
 *
 * upload   `{ size, read() }`, which streams the bytes afresh at each call,
 *          with the id that it is `keptAs` if it has been waiting
 * options  `destGln`, and the `userId` or the `partnerGln` of who sent it
 */
export async function importFile(app, tenantId, upload, options) {
  const { userId, partnerGln } = options;
  const content = await readFile(upload.read());
  const onlyTakesBack =
    content.shipments.length === 0 &&
    (
      await deliveriesInError(
        { db: app.db, tenantId },
        content.inError,
        partnerGln,
      )
    ).length > 0;
  const ours = onlyTakesBack
    ? []
    : addressed(content, {
        ...options,
        siteGlns: glnsOf(await listLocations(app, tenantId)),
        partnerGlns: glnsOf(await listPartners(app, tenantId)),
      });
  const names = namesIn(content, ours, partnerGln);
  const { format } = content;
  const id =
    upload.keptAs ??
    (await stageFile(app, tenantId, upload, { format, userId, partnerGln }));
  const staged = [];
  let file;
  try {
    for (const each of ours) {
      staged.push(await stageDelivery(app, { id, tenantId, userId }, each));
    }
    file = await app.ledger.write(tenantId, scope =>
      acceptFile(scope, id, { staged, names, content, partnerGln }),
    );
  } catch (error) {
    await discardFiles(app, tenantId, 'staging').where('id', '=', id).execute();
    await discardParts(
      app,
      staged.map(each => each.summary.id),
    );
    throw error;
  }
  if (names.products.length + names.parties.length > 0) {
    await app.notify(tenantId, CONFIG_CHANGED);
  }
  return file;
}
