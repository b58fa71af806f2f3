import { serviceRoutes } from '@school-hr/core/contract/service';
import { sql } from '../../db/sql';
import type { Feature } from '../../feature';
import { openEndpoint } from '../../http/endpoint';

let description: object | undefined;

export const service: Feature = {
  endpoints: [
    openEndpoint(serviceRoutes.health, async ({ runtime }) => {
      await runtime.database.run(sql`select 1`);
      return { status: 'ready' as const };
    }),
    openEndpoint(serviceRoutes.openApi, async ({ runtime }) => {
      const { describeApi } = await import('../../http/openapi');
      const routes = runtime.features.flatMap(feature =>
        feature.endpoints.map(({ route }) => route),
      );
      return (description ??= describeApi(routes));
    }),
  ],
};
