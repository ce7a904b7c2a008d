export interface Links {
  /**
   * Calls `listener` with each deep link that opens the app, from a URL or a pressed notification.
   * That includes the link that launched the app. Returns the function that unsubscribes.
   */
  subscribeToLinks(listener: (url: string) => void): () => void;
  openUrl(url: string): Promise<void>;
  /** Opens the maps app at `destination`: "latitude,longitude" or an address. */
  openDirections(destination: string): Promise<void>;
}
