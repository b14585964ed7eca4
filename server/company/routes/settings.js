import { CONFIG_SCHEMA, readConfig, updateConfig } from '../config.js';

export default function settings(app, route) {
  route(
    'GET',
    '/config',
    { summary: "The company's settings", reply: CONFIG_SCHEMA },
    tenantId => readConfig(app, tenantId),
  );

  route(
    'PATCH',
    '/config',
    { summary: 'Change settings', body: CONFIG_SCHEMA, reply: CONFIG_SCHEMA },
    (tenantId, { body }) => updateConfig(app, tenantId, body),
  );
}
