import { sql } from 'kysely';
import { upsertRows } from '../db/batches.js';
import { jsonRows } from '../ledger/json.js';

// The ledger calls these as it writes, so that listing deliveries counts nothing.

/** Adds rows of stock to their shipments' counts, or with a `sign` of -1 takes them out. */
export const countOnTheirWay = ({ db, dialect, tenantId }, ids, sign) =>
  sql`
    insert into delivery_counts (tenant_id, site_gln, id, outstanding)
    select ${tenantId}, site_gln, shipment_id, ${sql.lit(sign)} * count(*)
    from stock where id ${jsonRows(dialect).amongIds(ids)} and shipment_id is not null
    group by 2, 3
    on conflict (tenant_id, id, site_gln)
    do update set outstanding = delivery_counts.outstanding + excluded.outstanding
  `.execute(db);

export const setAnnounced = (
  { db, tenantId, version },
  { id, destGln },
  announced,
) =>
  upsertRows(
    db,
    'deliveryCounts',
    [{ tenantId, id, siteGln: destGln, announced, changedVersion: version }],
    {
      key: ['tenantId', 'id', 'siteGln'],
      updated: ['announced', 'changedVersion'],
    },
  );
