import {
  applicationSchema,
  documentSchema,
  fileManifestSchema,
  localizeText,
} from '@arzi/domain';
import { requireRecord } from '../core/records';
import { readFileBytes } from '../files/fileStore';
import { handleJob } from '../jobs/jobType';
import { pushToLockerJob } from './documentJobs';

export const pushToLockerHandler = handleJob(pushToLockerJob, {
  async run(context, { documentId }) {
    const path = `documents/${documentId}`;
    const document = await requireRecord(context, path, documentSchema);
    if (document.revocation) {
      return undefined;
    }
    const [application, manifest] = await Promise.all([
      requireRecord(
        context,
        `applications/${document.applicationId}`,
        applicationSchema,
      ),
      requireRecord(context, `files/${document.file.id}`, fileManifestSchema),
    ]);
    await context.providers.locker.pushDocument(
      {
        documentId,
        kind: document.kind,
        tenantId: document.tenantId,
        title: localizeText(document.title, 'en'),
        applicationNumber: document.applicationNumber,
        url: document.url,
        issuedOn: document.issuedOn,
        validUntil: document.validUntil,
        beneficiary: application.beneficiary,
        applicantMobile: application.applicantMobile,
        pdfBase64: (await readFileBytes(context, manifest)).toString('base64'),
      },
      context.jobId,
    );
    return transaction => {
      transaction.update(context.firestore.doc(path), { lockerPushed: true });
    };
  },
});
