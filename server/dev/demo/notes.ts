import type { Database } from '../../src/db/database.js';
import { createNote, updateNote } from '../../src/maintenance/notes.js';
import { MS_PER_DAY } from '../../src/utils/time.js';
import type { SimulatedVessel } from '../simulator/state.js';

/** `createdDay` and `dueDay` count days from the epoch. */
type DemoNote = {
  text: string;
  engineName?: string;
  createdDay: number;
  dueDay?: number;
  isDone?: boolean;
};

const NOTES_BY_VESSEL_NAME: Record<string, DemoNote[]> = {
  'Sea Tern': [
    {
      text: 'Order oil and filters for the 500-hour service',
      engineName: 'Main port',
      createdDay: -2.2,
      dueDay: 1,
    },
    { text: 'Send the short delivery statement to the supplier', createdDay: -0.4, dueDay: 3 },
    { text: 'Pressure-test the fuel transfer hose', createdDay: -19.1, isDone: true },
  ],
  'Banten Spirit': [{ text: 'Calibrate the tank gauges', createdDay: -6.3, dueDay: 24 }],
  'Kestrel Bay': [
    { text: 'Book a bunker barge for this week', createdDay: -0.2, dueDay: 2 },
    {
      text: 'Replace the sea water pump impeller',
      engineName: 'Generator 1',
      createdDay: -11.8,
      dueDay: -2,
    },
  ],
  'Osprey Point': [
    {
      text: 'Sound both tanks by hand and check the drain valve seals',
      createdDay: -0.6,
      dueDay: 1,
    },
  ],
  'Java Pioneer': [
    { text: 'Arrange a diver to inspect the hull and propeller', createdDay: -1.7, dueDay: 9 },
    {
      text: 'Clean the cooling water strainer',
      engineName: 'Main engine',
      createdDay: -3.1,
      isDone: true,
    },
  ],
  'Sunda Star': [
    { text: 'Check the gateway antenna and power supply', createdDay: -0.1, dueDay: 1 },
  ],
};

export async function createDemoNotes(db: Database, vessel: SimulatedVessel): Promise<void> {
  const { operator } = vessel;
  const getDate = (day: number): Date => new Date(vessel.epochMs + day * MS_PER_DAY);

  for (const note of NOTES_BY_VESSEL_NAME[vessel.settings.name] ?? []) {
    const input = {
      text: note.text,
      engine_id: vessel.engines.find((engine) => engine.settings.name === note.engineName)?.id,
      due_at: note.dueDay === undefined ? null : getDate(note.dueDay),
    };
    const { id } = await createNote(db, operator, vessel.id, input, getDate(note.createdDay));
    if (note.isDone) await updateNote(db, operator.company.id, id, { done: true });
  }
}
