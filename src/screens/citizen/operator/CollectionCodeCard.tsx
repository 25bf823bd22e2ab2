import {
  getCollectionCodeContract,
  isAwaitingKioskCollection,
  type Application,
} from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Notice, ReferenceCard, Skeleton, Text } from '../../../components';
import { useContractQuery, useSession } from '../../../hooks';

/** The code that the applicant shows at a kiosk to have the output printed. */
export function CollectionCodeCard({
  application,
}: {
  application: Application;
}) {
  const { t } = useTranslation(['operator', 'common']);
  const isShown =
    useSession().uid === application.applicantUid &&
    isAwaitingKioskCollection(application);
  const { data, errorMessage, refresh } = useContractQuery(
    getCollectionCodeContract,
    isShown ? { applicationId: application.id } : null,
  );
  if (!isShown) {
    return null;
  }
  if (data) {
    return (
      <ReferenceCard
        label={t('collection.code')}
        reference={data.collectionCode}
      >
        <Text variant="small" color="secondaryText" isCentered>
          {t('collection.applicantHint')}
        </Text>
      </ReferenceCard>
    );
  }
  return errorMessage ? (
    <Notice
      tone="error"
      title={t('collection.code')}
      message={errorMessage}
      action={{ label: t('common:retry'), onPress: refresh }}
    />
  ) : (
    <Skeleton count={1} />
  );
}
