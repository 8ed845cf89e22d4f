import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger), helmet(), compression());
  app.use((_request, response, next) => {
    // Android would otherwise keep responses on disk after sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });

  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, route.createHandler(dependencies));
  }

  app.use(rejectUnknownRoute, handleError);
  return app;
}
