import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

/** The JSON body of `POST Path`, as the server's OpenAPI file declares it. */
export type RequestBody<Path extends keyof paths> = paths[Path] extends {
  post: { requestBody: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;
