export default () => [
  `alter table epcis_tokens
    add column partner_id text references partners (id) on delete cascade`,
  `alter table epcis_tokens
    add column whole_company integer not null default 0`,
  // Every earlier token reads all of a company's events, and partners hold them.
  `update epcis_tokens set revoked_at = ${Date.now()} where revoked_at is null`,
];
