const KEPT =
  'id, tenant_id, name, op, location_id, counterpart_gln, lines, created_at, closed_at';

export default () => [
  // "closed_at" follows the list's events, and "withdrawn_at" is the
  // administrator's own closing. SQLite changes a unique key only by a rebuild.
  `create table issued_lists (
    id text primary key,
    tenant_id text not null references tenants (id),
    name text not null,
    op text not null,
    location_id text not null references locations (id),
    counterpart_gln text,
    order_number text,
    lines text not null,
    created_at bigint not null,
    closed_at bigint,
    withdrawn_at bigint,
    unique (tenant_id, location_id, op, name)
  )`,
  // Earlier versions kept no link to the event that closed a list, so it stays closed.
  `insert into issued_lists (${KEPT}, withdrawn_at)
    select ${KEPT}, closed_at from pick_lists`,
  `drop table pick_lists`,
  `alter table issued_lists rename to pick_lists`,
  `create index pick_lists_by_closing on pick_lists (tenant_id, closed_at)`,
  // What one event took off a list. "lines" are its PickLines.
  `create table picks (
    tenant_id text not null references tenants (id),
    event_id text not null,
    list_id text not null references pick_lists (id) on delete cascade,
    lines text not null,
    unlisted bigint not null,
    primary key (tenant_id, event_id)
  )`,
  `create index picks_by_list on picks (list_id)`,
];
