const added = (table, columns) =>
  columns.map(column => `alter table ${table} add column ${column}`);

const events = [
  ...added('events', [
    'keep_contents integer',
    'moves_at_confirm integer not null default 0',
    'doc_number_drawn integer not null default 0',
    'order_number text',
    'pick_list_id text',
    'closes_list integer not null default 0',
    'delivery_id text',
    'count_id text',
    'count_gtin text',
    'uploaded_by text',
    'voided text',
    `flag_notes text not null default '[]'`,
    'has_open_flags integer not null default 0',
    // The version at which its flags or its void last changed.
    'revised_version bigint',
  ]),
  // Events stored so far took effect at Confirm, and a parent that was
  // elsewhere came without its contents.
  `update events set moves_at_confirm = 1,
    keep_contents = case when op = 'aggregation' then 0 end,
    count_id = case when op = 'inventory' then id end,
    has_open_flags = case when flags = '[]' then 0 else 1 end`,
  `create index events_with_open_flags on events (tenant_id, event_time, version)
    where has_open_flags = 1`,
  `create index events_by_revision on events (tenant_id, device_id, revised_version)
    where revised_version is not null`,
  `create index events_by_count on events (tenant_id, site_gln, count_id)
    where count_id is not null`,
  `create table earlier_effects as
    select tenant_id, version, effect from event_details`,
  `create index earlier_effects_by_version on earlier_effects (tenant_id, version)`,
  'alter table event_details drop column effect',
  'alter table event_details drop column undo',
  ...added('event_details', [
    // What each step gave, by position.
    `outcomes text not null default '[]'`,
    // By the id of another event, how it came between the steps.
    `interruptions text not null default '{}'`,
  ]),
];

const LABEL = `level text,
    contents_known integer not null default 0,
    lot text,
    expiry text,
    content_gtin text,
    content_count integer`;

const stock = ({ serial, key, clustered }) => [
  'drop index stock_by_parent',
  'alter table stock rename to earlier_stock',
  // A row for every code that an event has named; its state is null until one
  // places it. Other tables use its id, since ids keep goods that arrived
  // together on the same pages, where scrambled serials would not.
  //
  // moved_at         when it last moved by itself, not in a container
  // levels_inside    no deeper tree has ever been below it
  // earliest_inside  nothing that it has ever held expires sooner
  // version          when it last changed for the sites that see it
  `create table stock (
    id ${serial},
    tenant_id text not null,
    key ${key} not null,
    gtin text,
    parent_key ${key},
    state text,
    site_gln text,
    shipment_id text,
    ${LABEL},
    moved_at bigint not null default 0,
    updated_at bigint not null default 0,
    levels_inside integer not null default 0,
    earliest_inside text,
    version bigint not null,
    unique (tenant_id, key)
  )`,
  `create index stock_by_parent on stock (tenant_id, parent_key, id)
    where parent_key is not null`,
  'create index stock_by_site on stock (site_gln, state, gtin, tenant_id, id)',
  'create index stock_by_lot on stock (lot, tenant_id) where lot is not null',
  // An unknown GTIN, lot or expiry is ''.
  `create table stock_totals (
    tenant_id text not null,
    site_gln text not null,
    state text not null,
    gtin text not null,
    lot text not null,
    expiry text not null,
    units bigint not null,
    primary key (tenant_id, site_gln, state, gtin, lot, expiry)
  ) ${clustered}`,
  // Containers that have moved, and whose children after this id are still to follow.
  `create table stock_moves (
    tenant_id text not null,
    version bigint not null,
    code_id bigint not null,
    after_id bigint not null,
    primary key (tenant_id, version, code_id)
  ) ${clustered}`,
  // The sites whose phones are told of a code. No row is ever removed.
  `create table site_codes (
    code_id bigint not null,
    site_gln text not null,
    primary key (code_id, site_gln)
  ) ${clustered}`,
  `insert into stock (tenant_id, key, gtin, version)
    select tenant_id, key, case when key like '01%' then substr(key, 3, 14) end, version
    from earlier_stock order by tenant_id, version`,
  `insert into site_codes (code_id, site_gln)
    select s.id, l.gln from earlier_stock e
    join stock s on s.tenant_id = e.tenant_id and s.key = e.key
    join locations l on l.tenant_id = e.tenant_id and e.seen_by like '%' || l.gln || '%'`,
];

const history = ({ clustered }) => [
  // Finds the events whose steps concern a code, with the span of those steps.
  // No row is ever removed. The code was, by its role:
  //
  // scanned    one of the event's codes, or its parent
  // counted    the same, in a count
  // container  the parent, or a container of a scanned code
  // affected   taken out of a container or destroyed in it, without a scan
  `create table steps (
    code_id bigint not null,
    role text not null,
    last_time bigint not null,
    event_id text not null,
    first_time bigint not null,
    primary key (code_id, role, last_time, event_id)
  ) ${clustered}`,
  // What a step gave a code: a parent, which it has "until" its next row, or a place.
  `create table history (
    code_id bigint not null,
    time bigint not null,
    event_id text not null,
    position integer not null,
    parent_id bigint,
    until bigint,
    state text,
    site_gln text,
    placed_by text,
    shipped_at bigint,
    updated_at bigint not null,
    handled_by text,
    handled_at bigint not null,
    elsewhere_at bigint not null,
    ${LABEL},
    primary key (code_id, time, event_id, position)
  ) ${clustered}`,
  `create index history_by_parent on history (parent_id, until)
    where parent_id is not null`,
];

const records = [
  // Append only. A record that is declared in error has a second row with its id.
  // Each partner has a sequence of its own, and the company's has the GLN ''.
  `create table epcis_records (
    tenant_id text not null references tenants (id),
    partner_gln text not null,
    sequence bigint not null,
    id text not null,
    event_id text not null,
    digest text not null,
    is_declaration integer not null,
    event_time bigint not null,
    record_time bigint not null,
    type text not null,
    action text not null,
    biz_step text not null,
    disposition text,
    read_point text,
    biz_location text,
    desadv text,
    recadv text,
    po text,
    code_count integer not null,
    body text not null,
    primary key (tenant_id, partner_gln, sequence)
  )`,
  'create index epcis_records_by_event on epcis_records (event_id, partner_gln, tenant_id)',
  'create index epcis_records_by_id on epcis_records (id, partner_gln, tenant_id)',
  // The conditions keep PostgreSQL from using these two for any other search.
  `create index epcis_records_by_time
    on epcis_records (tenant_id, partner_gln, event_time, sequence)
    where event_time is not null`,
  `create index epcis_records_by_record_time
    on epcis_records (tenant_id, partner_gln, record_time, sequence)
    where record_time is not null`,
];

// ledger/upgrade.js fills the new tables from the events, and drops the earlier ones.
export default types => [
  ...events,
  ...stock(types),
  ...history(types),
  ...records,
  `insert into installation (name, value) values ('ledger_upgrade', 'due')`,
];
