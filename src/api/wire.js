import {
  epcUri,
  keyFromUri,
  MAX_CLOCK_LEAD_MS,
  routeOf,
} from '../../core/index.js';

// The server works out a count's whole report itself.
const REPORTED_KEYS = 1000;

const iso = time => new Date(time).toISOString();

/** An event as `POST /events` takes it. */
export function eventBody({ event, codes, report, device, prefixes }) {
  const { parent } = event;
  return {
    id: event.id,
    tenantId: device.tenantId,
    deviceId: device.id,
    userId: event.userId,
    op: event.op,
    docNumber: event.docNumber,
    docNumberDrawn: event.docNumberDrawn ?? undefined,
    ...routeOf(event),
    reason: event.reason,
    pickListId: event.pickListId,
    orderNumber: event.orderNumber ?? undefined,
    closesList: event.closesList || undefined,
    deliveryId: event.deliveryId ?? undefined,
    countId: event.countId ?? undefined,
    countGtin: event.countGtin ?? undefined,
    movesAtConfirm: event.movesAtConfirm || undefined,
    createdAt: iso(event.createdAt),
    eventTime: iso(event.eventTime),
    tzOffset: event.tzOffset,
    resent: event.version === 0 || undefined,
    ...(parent && {
      parentCode: epcUri(parent.key, prefixes),
      parentLot: parent.lot,
      parentExpiry: parent.expiry,
      parentScannedAt: event.movesAtConfirm ? undefined : iso(parent.scannedAt),
      allChildren: event.allChildren,
      keepContents: event.keepContents,
    }),
    ...(report && {
      report: {
        expected: report.expected,
        missingCount: report.missingCount,
        extraCount: report.extraCount,
        missing: report.missing.slice(0, REPORTED_KEYS),
        extra: report.extra.slice(0, REPORTED_KEYS),
      },
    }),
    codes: codes.map(code => ({
      id: code.id,
      code: epcUri(code.key, prefixes),
      raw: code.raw,
      level: code.level,
      lot: code.lot,
      expiry: code.expiry,
      contentGtin: code.contentGtin ?? undefined,
      contentCount: code.contentCount ?? undefined,
      scannedAt: iso(code.scannedAt),
      manual: code.manual,
    })),
  };
}

/** A pulled StockEntry as the step functions take it. */
const entryFrom = (wire, siteGln) => ({
  key: keyFromUri(wire.code),
  state: wire.removed ? 'removed' : wire.state,
  siteGln: wire.inbound || wire.state === 'inStock' ? siteGln : null,
  placedBy: wire.deliveryId ?? null,
  parentKey: wire.parentCode ? keyFromUri(wire.parentCode) : null,
  level: wire.level ?? null,
  contentsKnown: wire.contentsKnown,
  lot: wire.lot ?? null,
  expiry: wire.expiry ?? null,
  contentGtin: wire.contentGtin,
  contentCount: wire.contentCount,
  updatedAt: Date.parse(wire.updatedAt) || 0,
});

/** A page of `GET /stock`. `latest` is the time that the clock must keep ahead of. */
export function pageFrom({ entries, events = [], ...page }, siteGln) {
  const serverTime = Date.parse(page.serverTime);
  const pulled = entries.map(wire => entryFrom(wire, siteGln));
  return {
    ...page,
    serverTime,
    entries: pulled,
    events: events.map(({ id, flags, voided = null }) => ({
      id,
      flags,
      voided,
    })),
    // A supplier may date a delivery tomorrow, and no scan should follow it there.
    latest: pulled
      .map(entry => entry.updatedAt)
      .filter(time => time <= serverTime + MAX_CLOCK_LEAD_MS)
      .reduce((latest, time) => Math.max(latest, time), 0),
  };
}
