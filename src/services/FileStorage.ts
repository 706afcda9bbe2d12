/** Text files in the app's private directory, addressed by relative path. */
export interface FileStorage {
  /** Resolves to null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  remove(path: string): Promise<void>;
}
