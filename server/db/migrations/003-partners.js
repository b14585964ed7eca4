export default () => [
  `create table partners (
    id text primary key,
    tenant_id text not null references tenants (id),
    gln text not null,
    name text not null,
    address text not null default '{}',
    unique (tenant_id, gln)
  )`,
];
