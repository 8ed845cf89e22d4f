import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient } from '@/api/queryClient';

/** Report 1 is the oldest. */
function addReports(queryClient) {
  for (let number = 1; number <= 400; number += 1) {
    queryClient.setQueryData(['report', number], number, { updatedAt: number + 1 });
  }
}

it('evicts the oldest responses when a query is added to 300', () => {
  const queryClient = createQueryClient();

  addReports(queryClient);

  const numbers = queryClient.getQueriesData({ queryKey: ['report'] }).map(([, number]) => number);
  expect([numbers[0], numbers.length]).toEqual([100, 301]);
});

it('keeps the fleet although it is the oldest', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['fleet'], 'vessels', { updatedAt: 1 });

  addReports(queryClient);

  expect(queryClient.getQueryData(['fleet'])).toBe('vessels');
});

it('keeps an old response that a screen shows', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['team'], 'members', { updatedAt: 1 });
  new QueryObserver(queryClient, { queryKey: ['team'], enabled: false }).subscribe(() => {});

  addReports(queryClient);

  expect(queryClient.getQueryData(['team'])).toBe('members');
});
