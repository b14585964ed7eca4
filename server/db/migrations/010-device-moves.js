export default () => [
  'alter table device_sites add column left_at bigint',
  `update device_sites set left_at = (select enrolled_at from devices
    where devices.tenant_id = device_sites.tenant_id
      and devices.id = device_sites.device_id
      and devices.location_id <> device_sites.location_id)`,
];
