/**
 * The app's own folder. Paths are relative to it, with forward slashes, because iOS moves the
 * folder on every update.
 */
export interface Files {
  /** The names in a folder; none if it is missing. */
  list(folder: string): Promise<string[]>;
  makeFolder(folder: string): Promise<void>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** For files of a few megabytes at most. Audio goes through the engine. */
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** A file that ships with the app, by its path below `assets/`. */
  readAsset(path: string): Promise<Uint8Array>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** The bytes in every file, or in those below one folder, by their paths. */
  sizes(folder?: string): Promise<Record<string, number>>;
  freeBytes(): Promise<number>;
  /** The address from which an image view or the player loads a file. */
  uri(path: string): string;
}

export async function exists(files: Files, path: string): Promise<boolean> {
  const slash = path.lastIndexOf('/');
  return (await files.list(path.slice(0, slash))).includes(
    path.slice(slash + 1),
  );
}
