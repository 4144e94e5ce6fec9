/** The URLs that open the app. */
export interface Links {
  /**
   * Calls `listener` once for each URL, and returns a function that unsubscribes. While there is no subscriber,
   * as during launch, the latest URL is retained for the next one.
   */
  subscribe(listener: (url: string) => void): () => void;
}
