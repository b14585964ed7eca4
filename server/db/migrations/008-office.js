const DEVICE_SESSION_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

export default () => [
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
