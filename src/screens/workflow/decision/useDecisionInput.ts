import {
  listSendBackSteps,
  needsComment,
  type OfficialAction,
} from '@arzi/domain';
import { useState } from 'react';
import type { Task } from './useStepForm';

export type DecisionInput = ReturnType<typeof useDecisionInput>;

export interface DecisionFields {
  action: OfficialAction;
  comment: string;
  flaggedKeys: string[];
  targetStepId: string | null | undefined;
}

/** The parts of a decision other than the step's form. */
export function useDecisionInput(
  { application, serviceVersion }: Task,
  initialComment = '',
  onCommentChange?: (comment: string) => void,
) {
  const [comment, setComment] = useState(initialComment);
  const [isCommentChecked, setIsCommentChecked] = useState(false);
  const [flaggedKeys, setFlaggedKeys] = useState<string[]>([]);
  const sendBackSteps = listSendBackSteps(serviceVersion, application);
  const [targetStepId, setTargetStepId] = useState(sendBackSteps.at(-1)?.id);
  const isCommentEmpty = comment.trim() === '';

  return {
    comment,
    changeComment(text: string) {
      setComment(text);
      onCommentChange?.(text);
    },
    isCommentMissing: isCommentChecked && isCommentEmpty,
    clearError: () => setIsCommentChecked(false),
    flaggedKeys,
    toggleFlaggedKey: (key: string) =>
      setFlaggedKeys(keys =>
        keys.includes(key)
          ? keys.filter(other => other !== key)
          : [...keys, key],
      ),
    sendBackSteps,
    targetStepId,
    setTargetStepId,
    /** Returns the request's fields for `action`, or null after showing that its comment is missing. */
    validateInput(action: OfficialAction): DecisionFields | null {
      if (needsComment(action) && isCommentEmpty) {
        setIsCommentChecked(true);
        return null;
      }
      return {
        action,
        comment,
        flaggedKeys: action === 'return' ? flaggedKeys : [],
        targetStepId: action === 'sendBack' ? targetStepId : null,
      };
    },
  };
}
