import { serializeCache } from '@/api/cachePersister';

const buildQuery = (name, dataUpdatedAt) => ({
  queryKey: [name],
  state: { data: '³'.repeat(200_000), dataUpdatedAt },
});

// Each query is 400 kB. The fleet is the oldest and report-9 the newest.
const queries = [
  buildQuery('fleet', 0),
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((age) => buildQuery(`report-${age}`, age)),
];
const serializedCache = serializeCache({ clientState: { queries, mutations: [] } });

it('stays under 2 MB', () => {
  expect(Buffer.byteLength(serializedCache)).toBeLessThan(2_000_000);
});

it('keeps the fleet and the newest other queries', () => {
  const names = JSON.parse(serializedCache).clientState.queries.map(({ queryKey }) => queryKey[0]);

  expect(names).toEqual(['fleet', 'report-9', 'report-8']);
});
