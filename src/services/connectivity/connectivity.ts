export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls `listener` on each network change, and returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
