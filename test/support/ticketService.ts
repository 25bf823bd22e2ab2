import { randomUUID } from 'node:crypto';
import { serviceDefinitionSchema } from '@arzi/domain';
import { JOB_HANDLERS } from '../../functions/src/features';
import { runJob } from '../../functions/src/jobs/runJob';
import { publishDefinition } from '../../functions/src/publishing/publishDefinition';
import {
  createDefinition,
  createField,
  createRule,
  createStep,
} from './definitionBuilders';

/** The sample walk-in's account. */
export const APPLICANT_UID = 'citizen2';

/** One step for `mh-clerk` in Haveli. It has every optional behaviour, so that one service reaches every endpoint. */
export const TICKET_DEFINITION = serviceDefinitionSchema.parse(
  createDefinition(
    {
      fields: [
        createField('office', 'select', {
          required: true,
          options: ['haveli'],
        }),
        createField('partySize', 'number'),
        createField('proof', 'file'),
      ],
      steps: [
        createStep('decision', 1, {
          formFields: [createField('siteReport', 'file')],
        }),
      ],
      rules: [createRule('fee', '10', 'partySize > 1')],
      officeRouting: {
        fieldKey: 'office',
        officeIdByValue: { haveli: 'mh-haveli' },
      },
      deliveryModes: ['kiosk'],
      output: { kind: 'ticket', qrFieldKeys: ['office'] },
      appeal: { role: 'tehsildar', slaDays: 30 },
    },
    { modes: ['online', 'kiosk'] },
  ),
);

export async function seedTicketService(server) {
  await server.seedCatalogue();
  await publishDefinition(await server.createContext(), TICKET_DEFINITION);
}

/** The part of a request that names an application and its revision. */
export function createTarget({ id, revision }) {
  return {
    idempotencyKey: randomUUID(),
    applicationId: id,
    expectedRevision: revision,
  };
}

/** Applications that `mh-operator` submitted and the walk-in has claimed. */
export function createTicketApplications(server) {
  const read = ({ id }) => server.readDocument(`applications/${id}`);

  async function createSubmitted(values = {}) {
    const application = await server.createApplication({
      serviceId: 'mh-sample',
      isWalkIn: true,
      values,
    });
    await server.mergeDocument(`applications/${application.id}`, {
      applicantUid: APPLICANT_UID,
    });
    return read(application);
  }

  async function createDecided(action) {
    const { id } = await createSubmitted();
    return server.actOnApplication(id, { action, comment: 'A reason' });
  }

  /** Runs the output's job alone. */
  async function deliver(application) {
    await runJob(
      server,
      JOB_HANDLERS,
      `issueDocument_${application.id}_${application.actionCount}_output`,
    );
    return read(application);
  }

  return {
    createSubmitted,
    createDecided,
    deliver,
    createUnpaid: () => createSubmitted({ partySize: 2 }),
    createDelivered: async () => deliver(await createDecided('approve')),
  };
}
