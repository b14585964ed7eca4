const TENANT = 'tenant_id text not null references tenants (id)';

export default ({ bytes, clustered }) => [
  // How many codes each shipment still has on their way to a place, and how
  // many it took: null from each change, at `changed_version`, until they are
  // counted. Written-off codes are bound for ''.
  `create table delivery_counts (
    tenant_id text not null,
    site_gln text not null,
    id text not null,
    outstanding bigint not null default 0,
    announced bigint,
    changed_version bigint not null default 0,
    primary key (tenant_id, id, site_gln)
  ) ${clustered}`,
  `create index open_deliveries on delivery_counts (tenant_id, site_gln)
    where outstanding > 0`,
  // A file is 'staging' while its rows are written, and then 'accepted', or
  // 'waiting' for the administrator to choose a site.
  `create table delivery_files (
    id text primary key,
    ${TENANT},
    state text not null,
    format text not null,
    size bigint not null,
    user_id text,
    partner_gln text,
    created_at bigint not null,
    finished_at bigint,
    result text
  )`,
  `create index delivery_files_by_tenant on delivery_files (tenant_id, id)`,
  // The file as it came, gzipped.
  `create table delivery_file_chunks (
    file_id text not null references delivery_files (id) on delete cascade,
    number integer not null,
    bytes ${bytes} not null,
    primary key (file_id, number)
  )`,
  // One is applied when all its parts are in the ledger or, if it is voided, out of it.
  //
  // fingerprint    the same when the whole delivery is sent again
  // identity       the same for all with its numbers and parties
  // event_digests  one for each of its shipping events
  // has_error      a later file has declared one of those in error
  `create table supplier_deliveries (
    id text primary key,
    ${TENANT},
    file_id text not null references delivery_files (id),
    fingerprint text,
    identity text not null,
    event_digests text not null,
    has_error integer not null default 0,
    heading text not null,
    voided text,
    is_applied integer not null default 0,
    unique (tenant_id, fingerprint)
  )`,
  `create index deliveries_by_identity on supplier_deliveries (tenant_id, identity)`,
  `create index unapplied_deliveries on supplier_deliveries (tenant_id)
    where is_applied = 0`,
  // Each becomes the event with its id. It then has a time, and no codes here.
  `create table delivery_parts (
    id text primary key,
    ${TENANT},
    file_id text not null references delivery_files (id) on delete cascade,
    delivery_id text not null,
    number integer not null,
    first_of_tree integer not null,
    time bigint,
    already_received text,
    commissionings text not null,
    codes text
  )`,
  `create index delivery_parts_in_order on delivery_parts (delivery_id, number)`,
  `create index delivery_parts_by_time on delivery_parts (tenant_id, time)`,
  `create index delivery_parts_by_file on delivery_parts (file_id)`,
];
