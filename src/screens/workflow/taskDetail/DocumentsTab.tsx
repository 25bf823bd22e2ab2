import { listAllFields, listFileRefs } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { AnnexureRow } from '../../../components/form';
import { useFormat } from '../../../i18n';
import type { Task } from '../decision/useStepForm';

export function DocumentsTab({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const { localize } = useFormat();
  const { application, serviceVersion } = task;
  if (application.annexures.length === 0) {
    return <EmptyState icon="attach-outline" title={t('detail.noDocuments')} />;
  }
  return listAllFields(serviceVersion).flatMap(field =>
    listFileRefs([field], application.data).map((file, index) => (
      <AnnexureRow
        key={`${field.key}.${index}`}
        file={file}
        title={localize(field.label)}
      />
    )),
  );
}
