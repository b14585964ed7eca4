import { CONFIG_SCHEMA, updateConfig } from '../company/config.js';
import { SetupError } from '../errors.js';
import { withTenant } from './store.js';

const FIELDS = new Map(Object.entries(CONFIG_SCHEMA.properties));

/** Text that is not of the field's type stays text, for the schema to refuse. */
function valueOf({ type }, text) {
  if (type === 'string') {
    return text;
  }
  if (type === 'array' && !text.trim().startsWith('[')) {
    return text.split(/[\s,]+/).filter(Boolean);
  }
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

export async function configSet(key, text, options) {
  if (!FIELDS.has(key)) {
    throw new SetupError(
      `"${key}" is not a setting. Use one of: ${[...FIELDS.keys()].join(', ')}.`,
    );
  }
  await withTenant(options, async (app, tenant) => {
    const changes = { [key]: valueOf(FIELDS.get(key), text) };
    const config = await updateConfig(app, tenant.id, changes);
    console.log(`${tenant.name}: ${key} is ${JSON.stringify(config[key])}`);
  });
}
