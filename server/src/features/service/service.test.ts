import { expect, test } from 'vitest';
import { server } from '../../../test/harness';

test('health needs no sign-in', async () => {
  expect(await server.anonymous.get('/health')).toEqual({ status: 'ready' });
});

test('OpenAPI describes every route', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  const described = Object.values(paths).flatMap(Object.keys);
  expect(described).toHaveLength(
    server.runtime.features.flatMap(feature => feature.endpoints).length,
  );
  expect(
    paths['/attendance/check-in'].post.requestBody.content['application/json'].schema.required,
  ).toContain('accuracyM');
});
