import exportRoute from './export.js';
import queryRoutes from './query.js';

export default async function epcisRoutes(app) {
  app.register(queryRoutes).register(exportRoute);
}
