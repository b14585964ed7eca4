import { randomUUID } from 'node:crypto';

// A tenant's products_tag and partners_tag change with any row of those tables,
// whoever writes it. A counter would repeat itself after a restore from a backup.
const TRIGGERS = {
  sqlite: table =>
    ['insert', 'update', 'delete'].map(
      change => `create trigger ${table}_${change} after ${change} on ${table}
        begin
          update tenants set ${table}_tag = hex(randomblob(16))
          where id = ${change === 'delete' ? 'old' : 'new'}.tenant_id;
        end`,
    ),
  // One tag for a whole transaction, so that an import rewrites the tenant once.
  postgres: table => [
    `create or replace function tag_${table}() returns trigger language plpgsql as $$
      declare tag text := md5(txid_current() || ' ' || now());
      begin
        update tenants set ${table}_tag = tag
        where id = coalesce(new.tenant_id, old.tenant_id) and ${table}_tag <> tag;
        return null;
      end $$`,
    `create trigger ${table}_change after insert or update or delete on ${table}
      for each row execute function tag_${table}()`,
  ],
};

export default ({ dialect }) =>
  ['products', 'partners'].flatMap(table => [
    `alter table tenants add column ${table}_tag text not null default ''`,
    `update tenants set ${table}_tag = '${randomUUID()}'`,
    ...TRIGGERS[dialect](table),
  ]);
