function toResponse(xhr: XMLHttpRequest): Response {
  return new Response(xhr.responseText || null, {
    status: xhr.status,
    headers: { 'content-type': xhr.getResponseHeader('content-type') ?? '' },
  });
}

/**
 * Sends and receives text. React Native's `fetch` settles inside `setTimeout`, and Android runs no timer while the app
 * is in the background, so `fetch` would hold every response until the user opens the app.
 */
export async function sendRequest(request: Request, signal: AbortSignal): Promise<Response> {
  const body = await request.text();
  if (signal.aborted) {
    throw new Error('the request was aborted before it started');
  }

  const xhr = new XMLHttpRequest();
  xhr.open(request.method, request.url);
  request.headers.forEach((value: string, name: string) => xhr.setRequestHeader(name, value));
  signal.addEventListener('abort', () => xhr.abort());

  await new Promise((resolve, reject) => {
    xhr.onload = resolve;
    xhr.onerror = () => reject(new Error('the connection failed'));
    xhr.ontimeout = () => reject(new Error('the connection timed out'));
    xhr.onabort = () => reject(new Error('the request was aborted'));
    xhr.send(body || null);
  });
  return toResponse(xhr);
}
