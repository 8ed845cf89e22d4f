import { sort } from 'd3-array';
import type { Schema } from '@/api/types';
import { toEpochMs } from '@/utils/time/instants';
import type { ZonedClock } from '@/utils/time/zonedClock';

type DueStatus = 'overdue' | 'today' | 'upcoming';

/** Compares dates in the company's time zone. Null for a completed note or one without a due date. */
export function getDueStatus(
  note: Schema<'Note'>,
  nowMs: number,
  { toWallClock }: ZonedClock,
): DueStatus | null {
  if (note.done || note.due_at === null) return null;

  const dueDate = toWallClock(note.due_at).date;
  const today = toWallClock(nowMs).date;
  if (dueDate === today) return 'today';
  return dueDate < today ? 'overdue' : 'upcoming';
}

/**
 * Returns the open notes by due date, undated ones last, and then the completed notes. The two
 * lists are fetched separately, so a note that has just changed can be in both.
 */
export function mergeNotes(
  openNotes: Schema<'Note'>[],
  completedNotes: Schema<'Note'>[],
): Schema<'Note'>[] {
  const openIds = new Set(openNotes.map((note) => note.id));
  return [
    ...sort(openNotes, (note) => (note.due_at === null ? Infinity : toEpochMs(note.due_at))),
    ...completedNotes.filter((note) => !openIds.has(note.id)),
  ];
}
