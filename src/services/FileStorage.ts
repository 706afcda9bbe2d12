/** Text files in the app's private directory, addressed by relative path. */
export interface FileStorage {
  /** Resolves to null when no file exists at `path`. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. An interrupted write can leave a partial file. */
  writeText(path: string, text: string): Promise<void>;
  /** Does nothing when no file exists at `path`. */
  remove(path: string): Promise<void>;
}
