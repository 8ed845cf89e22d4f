import { dehydrate } from '@tanstack/react-query';
import { serializeCache } from '@/api/cachePersister';
import { createQueryClient } from '@/api/queryClient';

const buildQuery = (name, dataUpdatedAt) => ({
  queryKey: [name],
  state: { data: '³'.repeat(200_000), dataUpdatedAt },
});

// Each query is 400 kB. The fleet is the oldest and report-9 the newest.
const queries = [
  buildQuery('fleet', 0),
  ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((age) => buildQuery(`report-${age}`, age)),
];
const serializeState = (clientState) =>
  serializeCache({ buster: '1.0.0', timestamp: 1, clientState });
const serializedCache = serializeState({ queries, mutations: [] });

it('stays under 2 MB', () => {
  expect(Buffer.byteLength(serializedCache)).toBeLessThan(2_000_000);
});

it('keeps the fleet and the newest other queries', () => {
  const names = JSON.parse(serializedCache).clientState.queries.map(({ queryKey }) => queryKey[0]);

  expect(names).toEqual(['fleet', 'report-9', 'report-8']);
});

it('serialises an unchanged query once', () => {
  const toJSON = jest.fn(() => 'report');
  const queryClient = createQueryClient();
  queryClient.setQueryData(['report'], { toJSON });

  serializeState(dehydrate(queryClient));
  serializeState(dehydrate(queryClient));

  expect(toJSON).toHaveBeenCalledTimes(1);
});

it.each([
  ['data', { data: 'second', dataUpdatedAt: 1 }],
  ['update time', { data: 'first', dataUpdatedAt: 2 }],
])('stores the new %s of a query', (_change, state) => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['report'], 'first', { updatedAt: 1 });
  serializeState(dehydrate(queryClient));

  queryClient.setQueryData(['report'], state.data, { updatedAt: state.dataUpdatedAt });

  const { clientState } = JSON.parse(serializeState(dehydrate(queryClient)));
  expect(clientState.queries).toMatchObject([{ state }]);
});
