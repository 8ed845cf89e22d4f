import { once } from 'node:events';
import { createServer } from 'node:net';
import { z } from 'zod';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export type Ports = { api: number; metro: number; preview: number };

/** Reads the ports from the environment. Throws unless they are valid, distinct and free. */
export async function resolvePorts(): Promise<Ports> {
  const ports = {
    api: await resolvePort('PORT', 3000),
    metro: await resolvePort('METRO_PORT', 8081),
    preview: await resolvePort('PREVIEW_PORT', 8082),
  };
  const values = Object.values(ports);
  if (new Set(values).size < values.length) {
    throw new Error(
      `PORT, METRO_PORT and PREVIEW_PORT are ${values.join(', ')}. Make them differ.`,
    );
  }
  return ports;
}

async function resolvePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  const port = portSchema.safeParse(value).data;
  if (!port) throw new Error(`${variableName} is "${value}". Set it to a port from 1 to 65535.`);

  const listener = createServer().listen(port);
  await once(listener, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      `Port ${port} is not available (${code}). Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  });
  await once(listener.close(), 'close');
  return port;
}
