import {
  compileStepForm,
  getStep,
  replaceValues,
  type Application,
  type FormValues,
  type ServiceVersion,
} from '@arzi/domain';
import { useDefinitionForm } from '../../../components/form';

export interface Task {
  application: Application;
  serviceVersion: ServiceVersion;
  officialData: FormValues;
}

/** The current step's form. Without `typedValues` it starts from the values that the step stored earlier. */
export function useStepForm(
  { application, serviceVersion, officialData }: Task,
  typedValues: FormValues | undefined,
  onChange?: (values: FormValues) => void,
) {
  const step = getStep(serviceVersion, application.currentStepId);
  const storedValues = { ...application.data, ...officialData };
  const earlierEntries = Object.entries(storedValues).filter(([key]) =>
    step.formFields.some(field => field.key === key),
  );
  return useDefinitionForm({
    compiledForm: compileStepForm(serviceVersion, step.id),
    defaultValues: typedValues ?? Object.fromEntries(earlierEntries),
    contextValues: replaceValues(storedValues, step.formFields, {}),
    timeZone: application.timeZone,
    onChange,
  });
}
