import { setTimeout } from 'node:timers/promises';

/** The longest that one upload delays the next. A body that has already arrived is read sooner. */
const UPLOAD_WAIT_MS = 25;

type AdmissionQueue = <Body, Result>(
  readBody: () => Promise<Body>,
  handleBody: (body: Body) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a queue that starts to read a body only while fewer than `maxActiveCount` are being
 * handled, so the bodies of waiting requests stay in their sockets instead of in memory. An upload
 * does not count as active, or a few slow links would block every other client.
 */
export function createAdmissionQueue(maxActiveCount: number): AdmissionQueue {
  const activeHandlers = new Set<Promise<unknown>>();
  let previousTurn: Promise<unknown> = Promise.resolve();

  async function waitForCapacity(): Promise<void> {
    while (activeHandlers.size >= maxActiveCount) await Promise.race(activeHandlers);
  }

  function trackHandler<Result>(result: Promise<Result>): Promise<Result> {
    const completion = Promise.allSettled([result]).then(() => {
      activeHandlers.delete(completion);
    });
    activeHandlers.add(completion);
    return result;
  }

  return (readBody, handleBody) => {
    const admission = previousTurn.then(waitForCapacity);
    const upload = admission.then(readBody);
    previousTurn = admission.then(() =>
      Promise.race([Promise.allSettled([upload]), setTimeout(UPLOAD_WAIT_MS)]),
    );
    return upload.then((body) => trackHandler(handleBody(body)));
  };
}
