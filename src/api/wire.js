import {
  epcUri,
  keyFromUri,
  MAX_CODES_PER_EVENT,
  routeOf,
} from '../../core/index.js';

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
        ...report,
        missing: report.missing.slice(0, MAX_CODES_PER_EVENT),
        extra: report.extra.slice(0, MAX_CODES_PER_EVENT),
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

/** A pulled StockEntry as the stock function takes it. */
export const entryFrom = (wire, siteGln) => ({
  key: keyFromUri(wire.code),
  state: wire.state,
  siteGln: wire.state === 'inStock' ? siteGln : null,
  parentKey: wire.parentCode ? keyFromUri(wire.parentCode) : null,
  level: wire.level ?? null,
  lot: wire.lot ?? null,
  expiry: wire.expiry ?? null,
  updatedAt: Date.parse(wire.updatedAt),
});
