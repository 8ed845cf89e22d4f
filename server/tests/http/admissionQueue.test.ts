import { setImmediate } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createAdmissionQueue } from '../../src/http/admissionQueue.js';

const readBody = async () => 'body';
const echoBody = async (body) => body;
const waitForever = () => new Promise(() => {});
const throwError = () => Promise.reject(new Error('Failed'));

describe('admission queue', () => {
  it('reads no body while the maximum number of handlers is active', async () => {
    const enqueue = createAdmissionQueue(2);
    const readCountedBody = vi.fn(readBody);

    for (let count = 0; count < 5; count++) enqueue(readCountedBody, waitForever);
    await setImmediate();

    expect(readCountedBody).toHaveBeenCalledTimes(2);
  });

  it('admits a request behind an upload that never ends', async () => {
    const enqueue = createAdmissionQueue(1);

    enqueue(waitForever, echoBody);

    expect(await enqueue(readBody, echoBody)).toBe('body');
  });

  it('admits the next request after a failed upload', async () => {
    const enqueue = createAdmissionQueue(1);

    await expect(enqueue(throwError, echoBody)).rejects.toThrow('Failed');

    expect(await enqueue(readBody, echoBody)).toBe('body');
  });

  it('admits the next request after a failed handler', async () => {
    const enqueue = createAdmissionQueue(1);

    await expect(enqueue(readBody, throwError)).rejects.toThrow('Failed');

    expect(await enqueue(readBody, echoBody)).toBe('body');
  });
});
