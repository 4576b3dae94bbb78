import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The phone's own frameworks, in Swift and Kotlin: see `SystemCommands`. */
export interface Spec extends TurboModule {
  run(ticket: number, command: string, request: string): Promise<string>;
  cancel(ticket: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LinnetSystem');
