import { services } from './renderApp';

/** Leaves requests to `path` unanswered until they are aborted. Call it before `renderApp`. */
export function stallRequests(path) {
  const { fetch } = services;
  const stalledFetch = jest.fn(
    ({ signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Cancelled'))),
      ),
  );
  services.fetch = (url, init) => (url.endsWith(path) ? stalledFetch(init) : fetch(url, init));
  return stalledFetch;
}
