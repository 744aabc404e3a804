export interface Clock {
  now(): number;
  sleep(milliseconds: number): Promise<void>;
}

export interface Network {
  /** Reports whether the phone is online, soon after the call and at every change. */
  watch(listener: (online: boolean) => void): void;
}

export interface Haptics {
  /** For a tap that changed something. */
  light(): void;
  /** For a tap that could not. */
  soft(): void;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
}

export interface Pictures {
  /** Sent with every picture request: the image host refuses Android's default User-Agent. */
  headers?: Record<string, string>;
  /** Fills the disk cache in the background, as a best effort. */
  prefetch(urls: string[]): void;
}
