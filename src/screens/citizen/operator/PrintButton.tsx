import type { Application } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useDocumentActions } from '../../../hooks/useDocumentActions';

interface Props {
  application: Application;
  purpose: keyof Application['documentIds'];
  variant?: 'secondary' | 'link';
}

export function PrintButton({
  application,
  purpose,
  variant = 'secondary',
}: Props) {
  const { t } = useTranslation('operator');
  const { print, pendingAction } = useDocumentActions(
    application.documentIds[purpose],
    application.number,
  );
  return (
    <Button
      variant={variant}
      icon="print-outline"
      label={t(`print.${purpose}`)}
      isBusy={pendingAction === 'print'}
      onPress={print}
    />
  );
}
