import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The C++ engine: see `EngineBinding`. */
export interface Spec extends TurboModule {
  run(command: string, request: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LinnetEngine');
