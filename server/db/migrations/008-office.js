const DEVICE_SESSION_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

const deviceUsers = [
  // Sessions cannot say who used a lost phone: a new password deletes them.
  `create table device_users (
    tenant_id text not null references tenants (id),
    device_id text not null,
    user_id text not null references users (id),
    signed_in_at bigint not null,
    primary key (tenant_id, device_id, user_id)
  )`,
  `insert into device_users
    select tenant_id, device_id, user_id, max(signed_in_at) from (
      select tenant_id, device_id, user_id, used_at as signed_in_at
        from invitations where device_id is not null
      union all
      select tenant_id, device_id, user_id, expires_at - ${DEVICE_SESSION_LIFE_MS}
        from sessions where device_id is not null
    ) as known
    group by tenant_id, device_id, user_id`,
];

const holds = [
  `create table holds (
    id text primary key,
    tenant_id text not null references tenants (id),
    gtin text not null,
    lot text not null,
    reason text not null,
    allowed_glns text not null,
    placed_by text not null references users (id),
    placed_at bigint not null,
    lifted_by text references users (id),
    lifted_at bigint
  )`,
  'create index holds_by_tenant on holds (tenant_id, lifted_at)',
];

const totals = [
  // A site's totals keep a row of zero for every lot that it has ever had.
  `create index totals_in_stock
    on stock_totals (tenant_id, site_gln, state, gtin, lot, expiry, units)
    where state = 'inStock' and units > 0`,
  'create index totals_by_lot on stock_totals (tenant_id, lower(lot), gtin)',
];

export default () => [...deviceUsers, ...holds, ...totals];
