import type { OfficialAction } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Card, CardText, Row, Text } from '../../../components';
import { useAppNavigation, useApplication } from '../../../hooks';
import type { BulkReport } from '../../../stores/bulkReportStore';
import { getWording } from '../decision/useTaskLabels';

interface Props {
  action: OfficialAction;
  result: BulkReport['results'][number];
}

export function BulkResultRow({ action, result }: Props) {
  const { t } = useTranslation(['bulk', 'tasks', 'errors', 'common']);
  const navigation = useAppNavigation();
  const { applicationId, errorCode } = result;
  const { data: application, isLoading } = useApplication(applicationId);
  const wording = application ? getWording(action, application) : action;
  const fallbackTitle = t(isLoading ? 'common:loading' : 'tasks:detail.title');

  return (
    <Card onPress={() => navigation.navigate('TaskDetail', { applicationId })}>
      <Row>
        <CardText
          title={application?.beneficiary.name ?? fallbackTitle}
          caption={application?.number}
          badge={
            errorCode ? (
              <Badge tone="error" icon="close" label={t('failed')} />
            ) : (
              <Badge
                tone="success"
                icon="checkmark"
                label={t(`tasks:history.${wording}`)}
              />
            )
          }
        />
      </Row>
      {errorCode && (
        <Text variant="small" color="error">
          {t(`errors:${errorCode}`)}
        </Text>
      )}
    </Card>
  );
}
