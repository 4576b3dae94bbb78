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
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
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
