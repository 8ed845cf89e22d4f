// Each function takes a pattern for an API URL and lasts until `page.unrouteAll()`.

function interceptApiRequests(page, urlPattern, handleRoute) {
  return page.route(urlPattern, (route) =>
    route.request().resourceType() === 'fetch' ? handleRoute(route) : route.fallback(),
  );
}

/** Leaves matching requests unanswered, for a loading or saving state. */
export function stallRequests(page, urlPattern) {
  return interceptApiRequests(page, urlPattern, () => {});
}

export function failRequests(page, urlPattern, problem = { status: 500, code: 'internal_error' }) {
  return interceptApiRequests(page, urlPattern, (route) =>
    route.fulfill({
      status: problem.status,
      contentType: 'application/problem+json',
      body: JSON.stringify(problem),
    }),
  );
}
