const TENANT = 'tenant_id text not null references tenants (id)';

const labels = ({ clustered, key }) => [
  `create table label_batches (
    id text primary key,
    ${TENANT},
    number integer not null,
    user_id text not null references users (id),
    created_at bigint not null,
    note text not null,
    count integer not null,
    first_sscc text not null,
    last_sscc text not null,
    unique (tenant_id, number)
  )`,
  `create table labels (
    ${TENANT},
    key ${key} not null,
    batch_id text not null references label_batches (id),
    primary key (tenant_id, key)
  ) ${clustered}`,
  `create index labels_by_batch on labels (batch_id)`,
];

export default types => [...labels(types)];
