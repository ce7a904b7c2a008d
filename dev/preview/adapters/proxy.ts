/** Vite forwards this path to the development server. */
export const PROXY_URL = `${location.origin}/api`;

/** Routes an absolute URL that the server returned through the proxy, because the server allows no other origin. */
export function toProxiedUrl(url: string): string {
  const { origin, pathname, search } = new URL(url);
  return origin === location.origin ? url : PROXY_URL + pathname + search;
}
