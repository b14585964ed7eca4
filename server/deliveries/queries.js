import { sql } from 'kysely';
import { NOWHERE } from '../../core/deliveries/stepFunctions.js';
import { notFound } from '../errors.js';
import { readPage } from '../http/paging.js';

const matching = (table, column, ownColumn) => join =>
  join
    .onRef(`${table}.tenantId`, '=', 'counts.tenantId')
    .onRef(`${table}.${column}`, '=', `counts.${ownColumn}`);

/** Shipments to the company's sites, from suppliers' files and from its other sites. */
const deliveriesOf = ({ db }, tenantId) =>
  db
    .selectFrom('deliveryCounts as counts')
    .innerJoin('events', matching('events', 'id', 'id'))
    .innerJoin('locations', matching('locations', 'gln', 'siteGln'))
    .leftJoin(
      'supplierDeliveries as supplier',
      matching('supplier', 'id', 'id'),
    )
    .select([
      'counts.id',
      'counts.outstanding',
      'counts.announced',
      'counts.changedVersion',
      'counts.siteGln as destGln',
      'events.siteGln as sourceGln',
      'events.docNumber',
      'events.orderNumber',
      'events.eventTime as shippedAt',
      'events.version',
      'events.voided',
      'supplier.fileId',
      sql`coalesce((select outstanding from delivery_counts
        where tenant_id = counts.tenant_id and id = counts.id and site_gln = ${NOWHERE}), 0)`.as(
        'writtenOff',
      ),
    ])
    .where('counts.tenantId', '=', tenantId)
    // One that is half in the ledger, or half out of it, is not shown.
    .where(sql`coalesce(supplier.is_applied, 1)`, '=', 1);

// A literal, so that the partial index is used.
const IS_OPEN = sql`counts.outstanding > 0`;

/** Those still on their way to a site, oldest first. */
export const openDeliveries = (app, tenantId, siteGln) =>
  deliveriesOf(app, tenantId)
    .where('counts.siteGln', '=', siteGln)
    .where(IS_OPEN)
    .orderBy('shippedAt')
    .orderBy('counts.id')
    .execute();

/** A page of all sites' deliveries, the last recorded first. */
export function listDeliveries(app, tenantId, filter) {
  const { destGln, closedToo, cursor } = filter;
  const matches = deliveriesOf(app, tenantId)
    .$if(Boolean(destGln), query => query.where('counts.siteGln', '=', destGln))
    .$if(!closedToo, query => query.where(IS_OPEN))
    .$if(Boolean(cursor), query => query.where('events.version', '<', cursor))
    .orderBy('events.version', 'desc');
  return readPage(
    limit => matches.limit(limit).execute(),
    last => last.version,
  );
}

export const findDelivery = (app, tenantId, id) =>
  deliveriesOf(app, tenantId)
    .where('counts.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('delivery'));

/** The rows of stock that a delivery still has on their way. */
export const outstandingOf = ({ db }, tenantId, { id, destGln }) =>
  db
    .selectFrom('stock')
    .where(eb =>
      eb.and({ tenantId, siteGln: destGln, state: 'shipped', shipmentId: id }),
    );

/** Some of them, outermost first. */
export const listOutstanding = (app, tenantId, delivery, { offset, limit }) =>
  outstandingOf(app, tenantId, delivery)
    .select(['key', 'parentKey', 'level', 'lot', 'expiry'])
    .orderBy(sql`parent_key is not null`)
    .orderBy('levelsInside', 'desc')
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
