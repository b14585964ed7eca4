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

const shipments = ({ clustered }) => [
  // The ledger's upgrade adds the rows of earlier shipments.
  `create table shipments (
    ${TENANT},
    id text not null,
    dest_gln text not null,
    event_time bigint not null,
    version bigint not null,
    published_version bigint not null default 0,
    fetched_at bigint,
    fetched_digest text,
    compared_version bigint,
    compared_digest text,
    dismissed_digest text,
    primary key (tenant_id, id)
  )`,
  `create index shipments_by_time on shipments (tenant_id, event_time)`,
  `create index shipments_to_publish on shipments (tenant_id, dest_gln, event_time)
    where published_version < version`,
  `create index shipments_to_compare on shipments (tenant_id)
    where compared_version < version`,
  `create index shipments_changed on shipments (tenant_id)
    where compared_digest != fetched_digest`,
  // Finds the records of a partner that list a code.
  `create table partner_codes (
    code_id bigint not null,
    partner_gln text not null,
    sequence bigint not null,
    primary key (code_id, partner_gln, sequence)
  ) ${clustered}`,
];

export default types => [...labels(types), ...shipments(types)];
