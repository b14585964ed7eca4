const TENANT = 'tenant_id text not null references tenants (id)';

const accounts = [
  `create table installation (name text primary key, value text not null)`,
  `create table tenants (
    id text primary key,
    name text not null unique,
    config text not null,
    version bigint not null default 0,
    created_at bigint not null
  )`,
  `create table locations (
    id text primary key,
    ${TENANT},
    gln text not null,
    name text not null,
    type text not null,
    unique (tenant_id, gln)
  )`,
  `create table users (
    id text primary key,
    ${TENANT},
    username text not null,
    name text not null,
    role text not null,
    password_hash text not null,
    disabled integer not null default 0,
    created_at bigint not null,
    unique (username, tenant_id)
  )`,
  `create table devices (
    id text not null,
    ${TENANT},
    location_id text not null references locations (id),
    app_version text,
    enrolled_at bigint not null,
    last_seen_at bigint,
    last_event_time bigint not null default 0,
    revoked_at bigint,
    primary key (id, tenant_id)
  )`,
  `create table device_sites (
    ${TENANT},
    device_id text not null,
    location_id text not null references locations (id),
    primary key (tenant_id, device_id, location_id)
  )`,
  `create table invitations (
    id text primary key,
    ${TENANT},
    code text not null unique,
    user_id text not null references users (id),
    location_id text not null references locations (id),
    created_at bigint not null,
    expires_at bigint not null,
    used_at bigint,
    device_id text,
    revoked_at bigint
  )`,
  `create table sessions (
    id text primary key,
    ${TENANT},
    user_id text not null references users (id),
    device_id text,
    token_hash text not null unique,
    expires_at bigint not null
  )`,
  `create table epcis_tokens (
    id text primary key,
    ${TENANT},
    name text not null,
    token_hash text not null unique,
    created_at bigint not null,
    revoked_at bigint
  )`,
];

const catalogue = [
  `create table products (
    ${TENANT},
    gtin text not null,
    name text not null,
    alt_gtins text not null,
    primary key (tenant_id, gtin)
  )`,
  `create table pick_lists (
    id text primary key,
    ${TENANT},
    name text not null,
    op text not null,
    location_id text not null references locations (id),
    counterpart_gln text,
    lines text not null,
    created_at bigint not null,
    closed_at bigint,
    unique (tenant_id, name)
  )`,
];

const support = ({ bytes }) => [
  `create table diagnostics (
    id text primary key,
    ${TENANT},
    device_id text not null,
    user_id text not null references users (id),
    created_at bigint not null,
    size integer not null,
    zip ${bytes} not null
  )`,
];

const ledger = ({ clustered, key }) => [
  // An event's version is the tenant's counter at the time it was accepted.
  `create table events (
    ${TENANT},
    version bigint not null,
    id text not null,
    device_id text not null,
    user_id text not null,
    op text not null,
    doc_number text not null,
    site_gln text not null,
    counterpart_gln text,
    parent_key text,
    all_children integer not null,
    reason text,
    code_count integer not null,
    created_at bigint not null,
    event_time bigint not null,
    claimed_time bigint not null,
    record_time bigint not null,
    tz_offset text not null,
    flags text not null,
    primary key (tenant_id, version),
    unique (tenant_id, id)
  )`,
  `create index events_by_time on events (tenant_id, event_time, version)`,
  `create index events_by_record on events (tenant_id, record_time, version)`,
  // The bulky parts of an event, kept apart so that lists stay quick.
  `create table event_details (
    ${TENANT},
    version bigint not null,
    effect text not null,
    undo text not null,
    report text,
    codes text not null,
    primary key (tenant_id, version)
  )`,
  `create table stock (
    tenant_id text not null,
    key ${key} not null,
    state text,
    site_gln text,
    parent_key ${key},
    level text,
    lot text,
    expiry text,
    updated_at bigint,
    touched_at bigint not null,
    trail text not null,
    seen_by text not null,
    version bigint not null,
    primary key (tenant_id, key)
  ) ${clustered}`,
  `create index stock_by_parent on stock (tenant_id, parent_key)
    where parent_key is not null`,
  // Each row lists up to a page of the keys that one version changed for one site.
  `create table stock_changes (
    ${TENANT},
    site_gln text not null,
    version bigint not null,
    part integer not null,
    written_at bigint not null,
    size integer not null,
    keys text not null,
    primary key (tenant_id, site_gln, version, part)
  )`,
];

export default types => [
  ...accounts,
  ...catalogue,
  ...support(types),
  ...ledger(types),
];
