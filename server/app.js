import Fastify from 'fastify';
import adminSessionRoutes from './accounts/adminRoutes.js';
import attempts from './accounts/attempts.js';
import guards from './accounts/guards.js';
import operatorRoutes from './accounts/operatorRoutes.js';
import adminRoutes from './admin/routes.js';
import catalogueRoutes from './catalogue/routes.js';
import { contextOf } from './company/context.js';
import countRoutes from './counts/phoneRoutes.js';
import deliveries from './deliveries/deliveries.js';
import diagnosticsRoutes from './diagnostics/phoneRoutes.js';
import epcisQuery from './epcis/query.js';
import builtPages from './http/builtPages.js';
import { replyToClientError } from './http/clientErrors.js';
import { replyNotFound, replyWithError } from './http/errorReplies.js';
import safeHeaders from './http/headers.js';
import healthRoutes from './http/health.js';
import jsonBody from './http/jsonBody.js';
import largeUploads from './http/largeUploads.js';
import { loggerOptions } from './http/logging.js';
import openApi from './http/openApi.js';
import pacing from './http/pacing.js';
import shutdown from './http/shutdown.js';
import storableText from './http/text.js';
import { schemaErrorFormatter, validatorCompiler } from './http/validation.js';
import ledger from './ledger/ledger.js';
import ledgerRoutes from './ledger/routes.js';
import realtimeRoutes from './realtime/routes.js';
import { createSockets } from './realtime/sockets.js';
import { phonesFirst } from './work/slices.js';

// Long enough for the largest upload over poor Wi-Fi.
const REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

/**
 * The whole server, not yet listening. The caller closes `database` after it.
 *
 * log         `{ level, stream }`; silent without it
 * https       `{ cert, key }`
 * behindProxy whether to believe the X-Forwarded headers that the last hop adds
 * publicUrl   where phones reach the server, for invitation QR codes
 * pagesDir    holds the built `app` and `admin` pages
 */
export function buildServer({
  database,
  now = Date.now,
  log,
  https,
  behindProxy = false,
  publicUrl,
  pagesDir,
}) {
  const app = Fastify({
    logger: log && loggerOptions(log),
    https,
    trustProxy: behindProxy && ((address, hop) => hop === 0),
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Room for a percent-encoded device id or code.
    routerOptions: { maxParamLength: 2048 },
    // Fastify's own reply is not in our form; a late request is served instead.
    return503OnClosing: false,
    schemaErrorFormatter,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToClientError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(replyNotFound);

  const { db, dialect, channel } = database;
  const sockets = createSockets(app);
  // The change is already stored, so a lost message must not fail its request.
  const publish = message =>
    Promise.all([sockets.deliver(message), channel.publish(message)]).then(
      () => {},
      error => app.log.warn({ err: error }, 'could not announce a change'),
    );
  const shared = { ...contextOf({ db, now, publish }), dialect, publicUrl };
  Object.entries(shared).forEach(([name, value]) => app.decorate(name, value));

  return app
    .register(shutdown)
    .register(pacing)
    .register(phonesFirst)
    .register(safeHeaders)
    .register(largeUploads)
    .register(jsonBody)
    .register(storableText)
    .register(openApi)
    .register(guards)
    .register(attempts)
    .register(ledger)
    .register(realtimeRoutes, { sockets, channel })
    .register(operatorRoutes)
    .register(adminSessionRoutes)
    .register(catalogueRoutes)
    .register(diagnosticsRoutes)
    .register(healthRoutes)
    .register(builtPages, { pagesDir })
    .register(ledgerRoutes)
    .register(deliveries)
    .register(countRoutes)
    .register(epcisQuery)
    .register(adminRoutes);
}
