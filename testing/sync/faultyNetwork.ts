export const FAULTS = ['droppedRequest', 'lostReply', 'delayedRequest', 'captivePortal', 'badGateway'];

/** Sends real requests. Each request takes the next entry of `faults`; null, or no entry, is a normal delivery. */
export function createFaultyNetwork() {
  const faults = [];
  const delayedRequests = [];

  async function sendRequest(request) {
    switch (faults.shift()) {
      case 'captivePortal':
        return new Response('<h1>Sign in to Wi-Fi</h1>', { headers: { 'content-type': 'text/html' } });
      case 'badGateway':
        return new Response('Bad Gateway', { status: 502 });
      case 'droppedRequest':
        break;
      case 'lostReply':
        await (await fetch(request)).text();
        break;
      case 'delayedRequest':
        delayedRequests.push(request);
        break;
      default:
        return fetch(request);
    }
    throw new TypeError('Network request failed');
  }

  /** Delivers the requests that the phone has given up on, newest first. */
  async function deliverDelayedRequests() {
    for (const request of delayedRequests.splice(0).reverse()) {
      await (await fetch(request)).text();
    }
  }

  return { faults, sendRequest, deliverDelayedRequests };
}
