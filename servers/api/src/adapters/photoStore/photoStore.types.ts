export interface PhotoStore {
  writeFile: (key: string, data: Buffer) => Promise<void>;
  readFile: (key: string) => Promise<Buffer | null>;
  /** Succeeds if the file does not exist. */
  deleteFile: (key: string) => Promise<void>;
}
