import type { Schema } from '@/api/types';

export const ROLES = ['owner', 'member', 'viewer'] as const satisfies Schema<'Role'>[];

export type Person = Pick<Schema<'Member'>, 'name' | 'email'>;

export function getDisplayName({ name, email }: Person): string {
  return name ?? email;
}

/** The first letters of the display name's first and last words. */
export function getInitials(person: Person): string {
  const [firstLetter = '', ...otherLetters] = getDisplayName(person)
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (firstLetter + (otherLetters.pop() ?? '')).toUpperCase();
}

export function hasSingleOwner({ members }: Schema<'Team'>): boolean {
  return members.filter(({ role }) => role === 'owner').length === 1;
}
