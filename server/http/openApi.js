import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { VERSION } from '../version.js';
import { ERROR } from './schemas.js';

const bearer = description => ({ type: 'http', scheme: 'bearer', description });

const SECURITY_SCHEMES = {
  operator: bearer('The access token from /enrol, /login or /refresh'),
  operatorSocket: { type: 'apiKey', in: 'query', name: 'token' },
  admin: bearer('The token from /admin/api/login'),
  epcis: bearer(
    'A token from the console, for one partner or the whole company',
  ),
  partner: bearer('A token from the console for one partner'),
};

// The first match names the token that an address takes. A test holds every
// route's guard to this table.
const ACCESS = [
  [/^\/(enrol|login|logout|refresh|health|openapi\.json|admin\/api\/login)$/],
  [/^\/admin\/api\//, 'admin'],
  [/^\/epcis\/capture/, 'partner'],
  [/^\/epcis\//, 'epcis'],
  [/^\/ws$/, 'operatorSocket'],
  [/^\//, 'operator'],
];

function describe({ schema = {}, url }) {
  const [, scheme] = ACCESS.find(([address]) => address.test(url));
  return {
    url,
    schema: {
      ...schema,
      security: scheme ? [{ [scheme]: [] }] : [],
      response: {
        ...(schema.response ?? { '2xx': { description: 'Success' } }),
        default: ERROR,
      },
    },
  };
}

export default fp(async function openApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Supply Chain Tracking', version: VERSION },
      components: { securitySchemes: SECURITY_SCHEMES },
    },
    transform: describe,
  });
  app.get(
    '/openapi.json',
    { schema: { summary: 'This description' } },
    async () => app.swagger(),
  );
});
