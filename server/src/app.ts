import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { createErrorHandler } from './http/errorHandler';
import { ApiError } from './http/errors';
import { createRequestLogger } from './http/requestLogger';
import { ROUTES } from './routes';

interface HttpOptions {
  corsOrigins?: string[];
  trustedProxyCount?: number;
}

export function createApp(
  dependencies: Dependencies,
  { corsOrigins = [], trustedProxyCount = 0 }: HttpOptions = {},
): Express {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  if (corsOrigins.length > 0) {
    app.use(cors({ origin: corsOrigins, exposedHeaders: ['Content-Range'], maxAge: 600 }));
  }
  app.use(compression());
  for (const route of ROUTES) {
    app[route.method](route.path, (request, response) =>
      route.handleRequest(request, response, dependencies),
    );
  }
  app.use(() => {
    throw new ApiError('not_found', { resource: 'route' });
  });
  app.use(createErrorHandler());
  return app;
}
