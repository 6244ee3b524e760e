import { appraisalRoutes } from './appraisals/routes';
import { authRoutes } from './auth/routes';
import type { Route } from './http/defineRoute';
import { healthRoute } from './http/healthRoute';
import { mediaRoutes } from './media/routes';
import { notificationRoutes } from './notifications/routes';
import { reportRoute } from './reports/routes';
import { syncRoutes } from './sync/routes';
import { templateRoutes } from './templates/routes';
import { visitRoutes } from './visits/routes';
import { trackingRoutes } from './tracking/routes';

export const ROUTES: Route[] = [
  healthRoute,
  ...authRoutes,
  ...appraisalRoutes,
  reportRoute,
  ...mediaRoutes,
  ...templateRoutes,
  ...syncRoutes,
  ...visitRoutes,
  ...notificationRoutes,
  ...trackingRoutes,
];
