/** What the controls that pick one of several values have in common. */
export type Option<T> = { value: T; label: string; detail?: string };

export type Choice<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
};
