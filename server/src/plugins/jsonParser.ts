import type { App } from '../app.ts';

/** Reads an empty JSON body as no body. Many HTTP clients send `Content-Type: application/json` with every request. */
export function registerJsonParser(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
