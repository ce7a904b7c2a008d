type LinkListener = (url: string) => void;

interface LinkEmitter {
  emitLink: LinkListener;
  subscribeToLinks: (listener: LinkListener) => () => void;
}

/** Holds the latest link that arrives while there is no listener, as on a cold start, for the next listener. */
export function createLinkEmitter(): LinkEmitter {
  const listeners = new Set<LinkListener>();
  let pendingUrl: string | null = null;

  function emitLink(url: string): void {
    pendingUrl = listeners.size === 0 ? url : null;
    listeners.forEach(listener => listener(url));
  }

  function subscribeToLinks(listener: LinkListener): () => void {
    listeners.add(listener);
    if (pendingUrl !== null) {
      emitLink(pendingUrl);
    }
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitLink, subscribeToLinks };
}
