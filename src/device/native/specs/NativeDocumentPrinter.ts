import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves once the system's print dialog has been opened. */
  printPdf(filePath: string, jobName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DocumentPrinter');
