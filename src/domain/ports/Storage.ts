/** Small values. Setting one either happens whole or not at all. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type StoredFile = { name: string; bytes: number };

/** The folder of card files. A write can be cut short. */
export interface FileStore {
  list(): Promise<StoredFile[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<StoredFile>;
  remove(name: string): Promise<void>;
}
