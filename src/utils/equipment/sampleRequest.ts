import type { Schema } from '@/api/types';

type Reading = Schema<'GatewayReading'>;

type SampleRequestInput = {
  apiBaseUrl: string;
  deviceKey: string;
  serial: string;
  vessel: Schema<'Dashboard'>;
  now: Date;
};

const EXAMPLE_POSITION = { lat: -6.104, lon: 106.88, sog_kn: 9.4, cog_deg: 271 };
const AMBIENT_TEMP_C = 30;

export function getIngestUrl(apiBaseUrl: string): string {
  return `${apiBaseUrl}/ingest`;
}

/**
 * Builds a curl command that posts one record with the vessel's real ids. The server stores that
 * record, so it repeats the current values where there are any. An invented position would add
 * distance and invented hours would start the service cycle, so those two appear only as comments.
 */
export function buildSampleRequest({
  apiBaseUrl,
  deviceKey,
  serial,
  vessel,
  now,
}: SampleRequestInput): string {
  const readings: Reading[] = [
    ...vessel.tanks.map((tank) => ({
      kind: 'tank_level',
      ref: tank.id,
      value: tank.level_m3 ?? tank.capacity_m3 / 2,
    })),
    ...vessel.engines.flatMap((engine) => [
      { kind: 'engine_flow', ref: engine.id, value: engine.flow_lph ?? 0 },
      { kind: 'engine_temp', ref: engine.id, value: engine.temp_c ?? AMBIENT_TEMP_C },
    ]),
  ];
  const commentedReadings: Reading[] = vessel.engines.map((engine) => ({
    kind: 'engine_hours',
    ref: engine.id,
    value: engine.running_hours ?? 0,
  }));

  // A record needs one reading, and a vessel without tanks or engines has only its position.
  const { lat, lon, sog_kn, cog_deg } = vessel.position ?? EXAMPLE_POSITION;
  const position = { kind: 'position', lat, lon, sog_kn, cog_deg };
  if (readings.length === 0) readings.push(position);
  else commentedReadings.push(position);

  const record = JSON.stringify({ serial, ts: now.toISOString(), readings }, null, 2);
  return [
    `curl -i ${quoteForShell(getIngestUrl(apiBaseUrl))} \\`,
    `  -H 'X-Device-Key: ${deviceKey}' \\`,
    `  -H 'Content-Type: application/json' \\`,
    `  -d ${quoteForShell(record)}`,
    '# Levels are in m³, flows in L/h and temperatures in °C. Add these with real values:',
    ...commentedReadings.map((reading) => `# ${JSON.stringify(reading)}`),
    ...[...vessel.tanks, ...vessel.engines].map(
      ({ id, name }) => `# ${id} is ${quoteForShell(name)}`,
    ),
  ].join('\n');
}

/** Names are quoted in comments too, because interactive zsh evaluates a line that starts with #. */
function quoteForShell(text: string): string {
  return `'${text.replaceAll("'", `'\\''`)}'`;
}
