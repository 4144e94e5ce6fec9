export interface Connectivity {
  /** Calls `onChange` with the current state soon after subscribing, and on changes. Returns the unsubscriber. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}
