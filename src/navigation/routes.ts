/** The screens of the one stack, and what each is opened with. */
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  Create: undefined;
  Camera: undefined;
  Photo: undefined;
  Generating: { jobId: string };
  Song: { songId: string };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
