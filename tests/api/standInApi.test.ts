import openApiDocument from '../../server/openapi.json';
import { createStandInApi } from '../../dev/api/standInApi';

it('has the same routes as openapi.json', () => {
  const documentedRoutes = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );

  const standInRoutes = createStandInApi()
    .app.router.stack.filter((layer) => layer.route)
    .map(({ route }) => `${route.stack[0].method} ${route.path.replace(/:(\w+)/g, '{$1}')}`);

  expect(standInRoutes.sort()).toEqual(documentedRoutes.sort());
});
