import { getInitials } from '@/utils/team';

it.each([
  ['Fleet manager', 'FM'],
  ['Master', 'M'],
  ['Second engineer (relief)', 'SR'],
  ['⚓ överstyrman', 'Ö'],
  [null, 'A'],
])('abbreviates the name %s to %s', (name, expectedInitials) => {
  expect(getInitials({ name, email: 'accounts@company.example' })).toBe(expectedInitials);
});
