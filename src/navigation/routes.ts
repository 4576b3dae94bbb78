/** The screens of the one stack, and what each is opened with. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Create: undefined;
  Camera: undefined;
  Photo: undefined;
  Hum: undefined;
  Generating: { jobId: string };
  /** With a `line`, as in `LineEdit`, the song opens by playing only that. */
  Song: { songId: string; notebook?: boolean; line?: number };
  EditLine: { songId: string; line: number; withIdea: boolean };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
