export interface System {
  /** Opens the app's page in the phone's settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Removes the copies that pickers, printing and sharing leave in the app's cache. */
  removeTemporaryFiles(): Promise<void>;
}
