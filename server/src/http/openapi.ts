import * as z from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { download, problem } from '@school-hr/core/contract/fields';
import { API_PREFIX, inputIsInQuery, type Route } from '@school-hr/core/contract/route';

function describeRoute(route: Route): ZodOpenApiOperationObject {
  const segments = route.path.split('/');
  const fieldsWhere = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        Object.entries(route.input.shape).filter(
          ([name]) => segments.includes(`:${name}`) === inPath,
        ),
      ),
    );
  const bytes = { 'application/octet-stream': {} };
  const inQuery = inputIsInQuery(route);
  return {
    summary: route.summary,
    security: route.action === 'open' ? [] : [{ bearer: [] }],
    requestParams: { path: fieldsWhere(true), ...(inQuery && { query: fieldsWhere(false) }) },
    ...(route.upload && { requestBody: { content: bytes } }),
    ...(!inQuery && {
      requestBody: { content: { 'application/json': { schema: fieldsWhere(false) } } },
    }),
    responses: {
      200: {
        description: 'Done',
        content:
          route.output === download ? bytes : { 'application/json': { schema: route.output } },
      },
      default: { description: 'Refused', content: { 'application/json': { schema: problem } } },
    },
  };
}

export function describeApi(routes: readonly Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeRoute(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'School HR', version: '1' },
    servers: [{ url: API_PREFIX }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
