import { useTranslation } from 'react-i18next';
import { Card, Screen } from '../../../components';
import { FieldAnswers, FormAnswers } from '../../../components/form';
import { useFormat } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/stack';
import { ApplicationLoader, type LoadedApplication } from './ApplicationLoader';
import { ApplicationNumberCard } from './ApplicationNumberCard';

/** What the applicant entered in planned citizen steps. */
function StepAnswers({ application, serviceVersion }: LoadedApplication) {
  const format = useFormat();
  return serviceVersion.steps
    .filter(
      ({ actor, formFields }) =>
        actor === 'citizen' &&
        formFields.some(field => field.key in application.data),
    )
    .map(step => (
      <Card key={step.id} title={step.name && format.localize(step.name)}>
        <FieldAnswers fields={step.formFields} values={application.data} />
      </Card>
    ));
}

export function AnswersScreen({ route, navigation }: ScreenProps<'Answers'>) {
  const { t } = useTranslation('tracking');
  return (
    <ApplicationLoader
      applicationId={route.params.applicationId}
      title={t('answers')}
    >
      {({ application, serviceVersion }) => (
        <Screen
          title={t('answers')}
          onBack={navigation.goBack}
          background="muted"
        >
          <ApplicationNumberCard application={application} />
          <FormAnswers content={serviceVersion} values={application.data} />
          <StepAnswers
            application={application}
            serviceVersion={serviceVersion}
          />
        </Screen>
      )}
    </ApplicationLoader>
  );
}
