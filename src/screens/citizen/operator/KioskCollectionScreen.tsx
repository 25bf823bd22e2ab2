import { parseAccessCode, startCollectionContract } from '@arzi/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, Text } from '../../../components';
import { useApplication, useCall } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/stack';
import { ActionError } from '../../shared/signIn/ActionError';
import { FormTextField } from '../../shared/signIn/FormTextField';
import { ResourceFallback } from '../../shared/status/ResourceFallback';
import { StatusBanner } from '../../shared/status/StatusBanner';
import { AccessCodeField } from './AccessCodeField';
import { WalkInCard } from './WalkInCard';

type Props = ScreenProps<'KioskCollection'>;

function FoundApplication({
  applicationId,
  navigation,
}: Pick<Props, 'navigation'> & { applicationId: string }) {
  const { t } = useTranslation('operator');
  const application = useApplication(applicationId);
  return (
    <Screen
      title={t('collection.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
    >
      <Notice tone="success" message={t('collection.found')} />
      {application.data ? (
        <WalkInCard
          application={application.data}
          onHandedOver={navigation.goBack}
        />
      ) : (
        <ResourceFallback resource={application} />
      )}
    </Screen>
  );
}

export function KioskCollectionScreen({ navigation }: Props) {
  const { t } = useTranslation('operator');
  const start = useCall(startCollectionContract);
  const [applicationId, setApplicationId] = useState<string>();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { applicationNumber: '', code: '' },
  });

  const submit = handleSubmit(async ({ applicationNumber, code }) => {
    const collectionCode = parseAccessCode(code);
    if (collectionCode) {
      const response = await start.run({ applicationNumber, collectionCode });
      setApplicationId(response?.applicationId);
    }
  });

  if (applicationId) {
    return (
      <FoundApplication applicationId={applicationId} navigation={navigation} />
    );
  }
  return (
    <Screen
      title={t('collection.title')}
      onBack={navigation.goBack}
      banner={<StatusBanner />}
      footer={
        <>
          {start.error?.code === 'claim-refused' ? (
            <Notice tone="error" message={t('collection.refused')} />
          ) : (
            <ActionError error={start.error} />
          )}
          <Button
            label={t('collection.submit')}
            isBusy={start.isBusy}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('collection.intro')}</Text>
      <FormTextField
        control={control}
        name="applicationNumber"
        label={t('collection.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('code')}
        findError={text =>
          text.trim() ? undefined : t('collection.numberRequired')
        }
      />
      <AccessCodeField
        control={control}
        name="code"
        label={t('collection.code')}
        hint={t('collection.hint')}
        onSubmit={submit}
      />
    </Screen>
  );
}
