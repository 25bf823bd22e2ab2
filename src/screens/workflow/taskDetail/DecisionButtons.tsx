import type { OfficialAction } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components';
import { findPrimaryAction, needsSignature } from '../decision/actions';
import { getWording } from '../decision/useTaskLabels';
import type { LoadedTask } from './useTask';

interface Props {
  task: LoadedTask;
  actions: OfficialAction[];
  busyAction: OfficialAction | null;
  onPress(action: OfficialAction): void;
}

export function DecisionButtons({ task, actions, busyAction, onPress }: Props) {
  const { t } = useTranslation('tasks');
  const primaryAction = findPrimaryAction(actions);
  const otherActions = actions.filter(action => action !== primaryAction);

  function getButtonProps(action: OfficialAction) {
    return {
      label: t(`action.${getWording(action, task.application)}`),
      isBusy: busyAction === action,
      isDisabled: busyAction !== null && busyAction !== action,
      onPress: () => onPress(action),
    };
  }

  function getPrimaryLabel(action: OfficialAction) {
    const wording = getWording(action, task.application);
    if (needsSignature(action, task.serviceVersion)) {
      return t('action.signAndApprove');
    }
    const isAdvancing =
      wording === 'approve' || wording === 'forward' || wording === 'allow';
    return isAdvancing && task.nextTaskId
      ? t(`actionAndNext.${wording}`)
      : t(`action.${wording}`);
  }

  return (
    <>
      {otherActions.length > 0 && (
        <ButtonRow>
          {otherActions.map(action => (
            <Button
              key={action}
              {...getButtonProps(action)}
              variant={action === 'reject' ? 'danger' : 'secondary'}
              icon={action === 'return' ? 'arrow-undo-outline' : undefined}
            />
          ))}
        </ButtonRow>
      )}
      {primaryAction && (
        <Button
          {...getButtonProps(primaryAction)}
          label={getPrimaryLabel(primaryAction)}
        />
      )}
    </>
  );
}
