// Jest cannot load the server's ES modules, so the server runs beside it.
import { startTestServer } from '../../server/testing/index.js';

const server = await startTestServer();
process.once('disconnect', server.close);
process.send(server.demo);
