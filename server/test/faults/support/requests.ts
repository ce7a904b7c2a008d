import { errorResponseSchema } from '../../../src/lib/errors.ts';
import { createFixture } from '../../authorization/table.ts';
import { START_TIME } from '../../support/testServer.ts';
import { replaceField } from './fields.ts';
import { describeMutation, serializeJson } from './values.ts';

const ENCODED_LONE_SURROGATE = '%ED%A0%80';
const HTML_ROUTE = 'GET /invite/{code}';

/** Optional fields that are valid only together, so that a mutation of one needs the other to pass validation. */
const DEPENDENT_FIELDS_BY_ROUTE = {
  'POST /games': { timer: { accumulatedSec: 0, runningSince: START_TIME } },
  'POST /runs': { lat: 40.8, lng: -73.97 },
  'PATCH /runs/{id}': { lat: 40.8, lng: -73.97 },
};

function parsePathParameters(pathTemplate, pathname) {
  const pattern = new RegExp(pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)'));
  return { ...pathname.match(pattern).groups };
}

/** The request of an authorization row, on a new fixture, from a caller for whom it succeeds. */
export async function createValidRequest(server, { route, expected, prepareRequest }) {
  const fixture = await createFixture(server);
  const caller = expected.admin < 300 ? fixture.admin : fixture.member;
  const [, pathTemplate] = route.split(' ');
  const { url = pathTemplate, body } = (await prepareRequest?.({ ...fixture, caller })) ?? {};
  const { pathname, searchParams } = new URL(url, server.dependencies.config.PUBLIC_URL);
  return {
    route,
    token: caller.token,
    path: parsePathParameters(pathTemplate, pathname),
    query: Object.fromEntries(searchParams),
    body: route in DEPENDENT_FIELDS_BY_ROUTE ? { ...body, ...DEPENDENT_FIELDS_BY_ROUTE[route] } : body,
  };
}

function encodeParameter(value) {
  const text = typeof value === 'string' ? value : serializeJson(value);
  return encodeURIComponent(text.toWellFormed()).replaceAll(encodeURIComponent('\ufffd'), ENCODED_LONE_SURROGATE);
}

/** Returns the options of `app.inject`. */
export function encodeRequest({ route, token, path, query, body }) {
  const [method, pathTemplate] = route.split(' ');
  const pathname = pathTemplate.replace(/\{(\w+)\}/g, (_, name) => encodeParameter(path[name]));
  const queryEntries = Object.entries(query).map(([name, value]) => `${name}=${encodeParameter(value)}`);
  const isJson = body !== undefined && !(body instanceof FormData);
  return {
    method,
    url: `${pathname}?${queryEntries.join('&')}`,
    headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? serializeJson(body) : body,
  };
}

function isApiError(response) {
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return isJson && errorResponseSchema.safeParse(response.json()).success;
}

/** True for a success, and for a client error in the API's format. */
export function isHandledResponse(route, response) {
  if (response.statusCode >= 500) {
    return false;
  }
  return response.statusCode < 400 || route === HTML_ROUTE || isApiError(response);
}

/** Sends the row's request once for each mutation that `listMutations(request)` returns. */
export async function sendMutatedRequests(server, row, listMutations) {
  const results = [];
  let request = await createValidRequest(server, row);
  for (const mutation of listMutations(request)) {
    const response = await server.app.inject(encodeRequest(replaceField(request, mutation.path, mutation.value)));
    results.push({ response, description: `${describeMutation(mutation)}: ${response.statusCode}` });
    // After a write, the server would answer the next mutation as a retry, without storing it.
    if (response.statusCode < 300 && !row.route.startsWith('GET')) {
      request = await createValidRequest(server, row);
    }
  }
  return results;
}

export function listFailures(results, isExpectedResponse) {
  return results.filter(({ response }) => !isExpectedResponse(response)).map(result => result.description);
}
