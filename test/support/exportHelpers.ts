import { randomUUID } from 'node:crypto';
import { createExportPartsQuery, startExportContract } from '@arzi/domain';
import { createCallerContext } from '../../dev/commands/createCallerContext';
import { createExportStepHandler } from '../../functions/src/exports/exportStep';
import { downloadFile } from '../../functions/src/files/downloadRoute';
import { runJob } from '../../functions/src/jobs/runJob';

export function createExportHelpers(server) {
  async function startExport(subject, { uid = 'mh-admin', ...overrides } = {}) {
    const request = {
      idempotencyKey: randomUUID(),
      language: 'en',
      subject,
      ...overrides,
    };
    return (await server.call(uid, startExportContract, request)).exportId;
  }

  function readExport(exportId) {
    return server.readDocument(`exports/${exportId}`);
  }

  /** Makes one attempt at the export's current step. */
  async function runStep(exportId, handler) {
    const { stepIndex } = await readExport(exportId);
    await runJob(server, [handler], `runExportStep_${exportId}_${stepIndex}`);
  }

  /** Runs the remaining steps under `limits`, and downloads the parts. */
  async function finishExport(exportId, limits = {}) {
    let dataExport = await readExport(exportId);
    while (dataExport.status === 'running') {
      const { stepIndex } = dataExport;
      await runStep(exportId, createExportStepHandler(limits));
      dataExport = await readExport(exportId);
      expect(dataExport.stepIndex).toBe(stepIndex + 1);
    }
    const context = await createCallerContext(
      server,
      dataExport.requestedByUid,
    );
    const parts = await server.listDocuments(createExportPartsQuery(exportId));
    return Promise.all(
      parts.map(async part => ({
        ...part,
        bytes: (await downloadFile(context, part.id)).bytes,
      })),
    );
  }

  return { startExport, readExport, runStep, finishExport };
}
