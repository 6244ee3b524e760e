import { writeFileSync } from 'node:fs';

import { createDocument, type ZodOpenApiPathsObject } from 'zod-openapi';

import packageJson from '../package.json';
import { ROUTES } from '../src/routes';

const paths: ZodOpenApiPathsObject = {};
for (const route of ROUTES) {
  const path = route.path.replace(/:(\w+)/g, '{$1}');
  paths[path] = { ...paths[path], [route.method]: route.operation };
}

const document = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Lindero API', version: packageJson.version },
    components: {
      securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
    paths,
  },
  { allowEmptySchema: { custom: true } },
);

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
