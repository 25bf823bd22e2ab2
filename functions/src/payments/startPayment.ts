import {
  WALLET_GATEWAY_ID,
  localizeText,
  openAttempt,
  requirePayable,
  startPaymentContract,
  type WorkflowState,
} from '@arzi/domain';
import { requireApplicantSide } from '../applications/applicantActions';
import {
  changeApplication,
  readWorkflowState,
} from '../applications/workflowStore';
import { defineCallable } from '../core/callable';
import type { CallerContext } from '../core/context';
import { limitGatewayRequests } from './limits';
import { payFromWallet } from '../wallet/payFromWallet';
import { createGatewayPayment } from './orders';
import {
  derivePaymentId,
  getPaymentReference,
  readPayment,
  requirePayment,
} from './paymentStore';

async function openGatewayAttempt(
  context: CallerContext,
  currentState: WorkflowState,
  paymentId: string,
  gatewayId: string,
): Promise<void> {
  requirePayable(currentState);
  await limitGatewayRequests(context);
  const { id, tenantId, feePaise, serviceId, serviceName, number, language } =
    currentState.application;
  const payment = await createGatewayPayment(
    context,
    {
      id: paymentId,
      tenantId,
      applicationId: id,
      walletUid: null,
      amountPaise: feePaise,
      gateway: gatewayId,
    },
    {
      description: `${localizeText(serviceName, language)}, ${number}`,
      serviceId,
      language,
    },
  );
  await changeApplication(context, id, async (state, transactionContext) => {
    if (await readPayment(transactionContext, paymentId)) {
      return state;
    }
    const openState = openAttempt(state, payment);
    transactionContext.transaction.create(
      getPaymentReference(context, paymentId),
      payment,
    );
    return openState;
  });
}

export const startPayment = defineCallable(
  startPaymentContract,
  async (context, { idempotencyKey, applicationId, gatewayId }) => {
    const paymentId = derivePaymentId(context, idempotencyKey);
    const state = await readWorkflowState(context, applicationId);
    await requireApplicantSide(context, state.application);
    const replayedPayment = await readPayment(context, paymentId);
    if (replayedPayment !== null) {
      return { payment: replayedPayment };
    }
    if (gatewayId === WALLET_GATEWAY_ID) {
      await payFromWallet(context, state.application, paymentId);
    } else {
      await openGatewayAttempt(context, state, paymentId, gatewayId);
    }
    return { payment: await requirePayment(context, paymentId) };
  },
);
