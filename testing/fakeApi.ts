export function createErrorResponse(status, code) {
  return Response.json({ code, message: `injected ${code}` }, { status });
}

/**
 * Answers the requests of `device` from `routes`, which maps "METHOD /path" to a JSON body, a Response, or a function of
 * `{ body, query, token }` that returns either. Undefined answers 204. A request without a route fails as it does offline.
 * A test can change `routes` at any time.
 */
export function connectFakeApi(device, routes) {
  const requests = [];

  device.network.sendRequest.mockImplementation(async request => {
    const { pathname, searchParams } = new URL(request.url);
    const route = `${request.method} ${pathname}`;
    const call = {
      route,
      body: JSON.parse((await request.text()) || 'null'),
      query: Object.fromEntries(searchParams),
      token: request.headers.get('authorization')?.replace('Bearer ', ''),
    };
    requests.push(call);
    if (!(route in routes)) {
      throw new TypeError('Network request failed');
    }
    const result = typeof routes[route] === 'function' ? await routes[route](call) : routes[route];
    if (result === undefined) {
      return new Response(null, { status: 204 });
    }
    return result instanceof Response ? result.clone() : Response.json(result);
  });

  return { routes, listRequests: route => requests.filter(request => request.route === route) };
}
