import type { SelectQueryBuilder } from 'kysely';
import { getDisplayName, type MemberSession } from '../auth/sessions.js';
import type { Database } from '../db/database.js';
import type { DB } from '../db/tables.js';
import { fetchPage, type Page } from '../http/pagination.js';
import { createNotFoundError } from '../http/problems.js';
import { getVessel, lockVessel, selectVesselIds } from '../vessels/queries.js';
import type { NewNote, Note, NoteChanges, NoteQuery } from './schemas.js';

export async function listNotes(
  db: Database,
  companyId: string,
  vesselId: string,
  { done, ...pageQuery }: NoteQuery,
): Promise<Page<Note>> {
  await getVessel(db, companyId, vesselId);
  let query = selectNotes(db).where('vessel_id', '=', vesselId);
  if (done !== undefined) query = query.where('done', '=', done);
  return fetchPage(query, { table: 'maintenance_notes', timeColumn: 'created_at' }, pageQuery);
}

export function createNote(
  db: Database,
  { company, user }: MemberSession,
  vesselId: string,
  input: NewNote,
  now: Date,
): Promise<Note> {
  return db.transaction().execute(async (transaction) => {
    await lockVessel(transaction, company.id, vesselId);
    if (input.engine_id) await assertVesselHasEngine(transaction, vesselId, input.engine_id);

    const { id } = await transaction
      .insertInto('maintenance_notes')
      .values({
        ...input,
        vessel_id: vesselId,
        created_by: user.id,
        created_by_name: getDisplayName(user),
        created_at: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getNote(transaction, company.id, id);
  });
}

export function updateNote(
  db: Database,
  companyId: string,
  noteId: string,
  changes: NoteChanges,
): Promise<Note> {
  return db.transaction().execute(async (transaction) => {
    const { vessel_id: vesselId } = await getNote(transaction, companyId, noteId);
    await lockVessel(transaction, companyId, vesselId);
    if (changes.engine_id) await assertVesselHasEngine(transaction, vesselId, changes.engine_id);

    // Setting `id` keeps the statement valid when `changes` is empty.
    await transaction
      .updateTable('maintenance_notes')
      .set({ ...changes, id: noteId })
      .where('id', '=', noteId)
      .execute();
    return getNote(transaction, companyId, noteId);
  });
}

export async function deleteNote(db: Database, companyId: string, noteId: string): Promise<void> {
  await db
    .deleteFrom('maintenance_notes')
    .where('id', '=', noteId)
    .where('vessel_id', 'in', selectVesselIds(db, companyId))
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError('note', noteId));
}

export function getNote(db: Database, companyId: string, noteId: string): Promise<Note> {
  return selectNotes(db)
    .where('id', '=', noteId)
    .where('vessel_id', 'in', selectVesselIds(db, companyId))
    .executeTakeFirstOrThrow(() => createNotFoundError('note', noteId));
}

function selectNotes(db: Database): SelectQueryBuilder<DB, 'maintenance_notes', Note> {
  return db
    .selectFrom('maintenance_notes')
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('engines')
        .select('name')
        .whereRef('engines.id', '=', 'engine_id')
        .as('engine_name'),
    );
}

/** Accepts a removed engine, so that a note about one stays editable. */
async function assertVesselHasEngine(
  db: Database,
  vesselId: string,
  engineId: string,
): Promise<void> {
  await db
    .selectFrom('engines')
    .select('id')
    .where('id', '=', engineId)
    .where('vessel_id', '=', vesselId)
    .executeTakeFirstOrThrow(() => createNotFoundError('engine', engineId));
}
