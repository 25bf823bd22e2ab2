import {
  ArziError,
  applyHandover,
  handoverSchema,
  isApplicantSide,
  isInvolvedStaff,
  recordHandoverContract,
  type Application,
  type Staff,
} from '@arzi/domain';
import { changeApplication } from '../applications/workflowStore';
import { defineCallable } from '../core/callable';
import { readRecord } from '../core/records';
import { requireStaff } from '../core/staff';

function canHandOver(staff: Staff, application: Application): boolean {
  const isOwnOperator =
    application.operatorUid === staff.uid &&
    isApplicantSide(staff.uid, staff, application);
  return isOwnOperator || isInvolvedStaff(staff, application);
}

export const recordHandover = defineCallable(
  recordHandoverContract,
  async (context, { applicationId, recipientName }) => {
    const staff = await requireStaff(context);
    await changeApplication(context, applicationId, async (before, reader) => {
      const path = `handovers/${before.application.documentIds.output ?? applicationId}`;
      const earlierHandover = await readRecord(reader, path, handoverSchema);
      // A replay, which the operator's ended access must not turn into a refusal.
      if (earlierHandover?.staffUid === staff.uid) {
        return before;
      }
      if (!canHandOver(staff, before.application)) {
        throw new ArziError(
          'permission-denied',
          `Account ${staff.uid} is neither the operator nor an official of application ${applicationId}`,
        );
      }
      const { state, handover } = applyHandover(
        before,
        staff.uid,
        recipientName,
      );
      reader.transaction.create(context.firestore.doc(path), handover);
      return state;
    });
    return {};
  },
);
