import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The phone's own frameworks, in Swift and Kotlin: see `SystemCommands`. */
export interface Spec extends TurboModule {
  run(requestId: number, command: string, request: string): Promise<string>;
  cancel(requestId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LinnetSystem');
