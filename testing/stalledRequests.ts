const pendingResolvers = [];

// An unanswered request keeps its timeout, and with it the test process, alive.
afterAll(() => pendingResolvers.forEach(resolve => resolve(new Response(null, { status: 503 }))));

/** A route for `connectFakeApi` that does not answer until the test file ends. */
export function stallRequest() {
  return new Promise(resolve => pendingResolvers.push(resolve));
}
