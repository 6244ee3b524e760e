import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';

import { authenticateRequest, type AuthenticatedUser } from '../auth/authenticate';
import type { Dependencies } from '../dependencies';
import type { UserRole } from '../domain/appraisal';
import { ApiError, ERROR_CODES } from './errors';
import { parseInput, readJsonBody } from './input';

export interface Route {
  method: 'get' | 'post';
  path: string;
  operation: ZodOpenApiOperationObject;
  handleRequest: (
    request: Request,
    response: Response,
    dependencies: Dependencies,
  ) => Promise<void>;
}

type ParameterSchema<Output> = z.ZodObject & z.ZodType<Output>;

interface Declaration<Params, Query, Body, Result> {
  method: Route['method'];
  /** Express syntax, such as /appraisals/:id. */
  path: string;
  summary: string;
  params?: ParameterSchema<Params>;
  query?: ParameterSchema<Query>;
  body?: z.ZodType<Body>;
  /** Documents a multipart body, which the handler reads from `request` itself. */
  multipartBody?: z.ZodType;
  /** A schema sends the handler's result as JSON. With `fileTypes`, the handler writes `response`. */
  response: z.ZodType<Result> | { fileTypes: readonly string[] };
}

interface RouteContext<Params, Query, Body> extends Dependencies {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type Handler<Context, Result> = (context: Context) => Promise<NoInfer<Result>>;

const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  })
  .meta({ id: 'Error' });

function describeOperation(
  declaration: Declaration<unknown, unknown, unknown, unknown>,
): ZodOpenApiOperationObject {
  const { summary, params, query, body, multipartBody, response } = declaration;
  const fileSchema = { schema: { type: 'string', format: 'binary' } } as const;
  const content =
    'fileTypes' in response
      ? Object.fromEntries(response.fileTypes.map((fileType) => [fileType, fileSchema]))
      : { 'application/json': { schema: response } };
  return {
    summary,
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    ...(body && {
      requestBody: { required: true, content: { 'application/json': { schema: body } } },
    }),
    ...(multipartBody && {
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: multipartBody } },
      },
    }),
    responses: {
      200: { description: 'Success', content },
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

/** A part without a schema has type `unknown` in the handler, so its raw value is never read. */
function parsePart<Output>(schema: z.ZodType<Output> | undefined, input: unknown, source: string) {
  return parseInput(schema ?? z.custom<Output>(), schema && input, source);
}

function createRoute<Params, Query, Body, Result, Identity>(
  declaration: Declaration<Params, Query, Body, Result>,
  identifyCaller: (request: Request, dependencies: Dependencies) => Promise<Identity>,
  handler: Handler<RouteContext<Params, Query, Body> & Identity, Result>,
): Route {
  return {
    method: declaration.method,
    path: declaration.path,
    operation: describeOperation(declaration),
    async handleRequest(request, response, dependencies) {
      const identity = await identifyCaller(request, dependencies);
      const rawBody = declaration.body && (await readJsonBody(request, response));
      response.setHeader('Cache-Control', 'no-store');
      const result = await handler({
        ...dependencies,
        ...identity,
        params: parsePart(declaration.params, request.params, 'path'),
        query: parsePart(declaration.query, declaration.query && request.query, 'query'),
        body: parsePart(declaration.body, rawBody, 'body'),
        request,
        response,
      });
      if (!('fileTypes' in declaration.response)) response.json(result);
    },
  };
}

/** Declares a route for signed-in users: validation, handler types and OpenAPI in one place. */
export function defineRoute<Params, Query, Body, Result = void>(
  declaration: Declaration<Params, Query, Body, Result> & {
    roles: readonly UserRole[];
    handler: Handler<RouteContext<Params, Query, Body> & { user: AuthenticatedUser }, Result>;
  },
): Route {
  const route = createRoute(
    declaration,
    async (request, dependencies) => {
      const user = await authenticateRequest(request, dependencies);
      if (!declaration.roles.includes(user.role))
        throw new ApiError('forbidden', { role: user.role });
      return { user };
    },
    declaration.handler,
  );
  const access = { security: [{ accessToken: [] }], 'x-roles': declaration.roles };
  return { ...route, operation: { ...route.operation, ...access } };
}

/** Declares a route that needs no access token. */
export function definePublicRoute<Params, Query, Body, Result>(
  declaration: Declaration<Params, Query, Body, Result> & {
    handler: Handler<RouteContext<Params, Query, Body>, Result>;
  },
): Route {
  return createRoute(declaration, () => Promise.resolve({}), declaration.handler);
}
