import type { Application } from '@arzi/domain';
import { remoteCommands } from '../commands/remoteCommands';

const ATTEMPT_COUNT = 3;

/** A water connection whose web-service step has used up its attempts and fallen to the engineer. */
export async function createFailedLookup(
  fullName: string,
): Promise<Application> {
  await remoteCommands.setOutage('webService', true);
  const application = await remoteCommands.createApplication({
    serviceId: 'mh-water',
    values: { fullName },
    until: 'dues',
  });
  const jobPath = `jobs/callWebService_${application.id}_${application.actionCount}`;
  await remoteCommands.runJobs();
  for (let attempt = 2; attempt <= ATTEMPT_COUNT; attempt++) {
    await remoteCommands.mergeDocument(jobPath, {
      nextAttemptAt: application.submittedAt,
    });
    await remoteCommands.runJobs();
  }
  await remoteCommands.setOutage('webService', false);
  return application;
}
