import {
  FORMAT_VERSION,
  getDraftPath,
  getServiceVersionPath,
  localizeText,
  serviceSchema,
  serviceVersionSchema,
  type RemoteDraft,
} from '@arzi/domain';
import { randomUUID } from 'node:crypto';
import { remoteCommands } from '../commands/remoteCommands';
import { createSampleValues } from '../seed/catalogue/sampleValues';
import type { ScenarioContext } from './scenario';
import { createScreenDriver } from './screenDriver';

const SAMPLE_FILE = {
  id: 'sample-file',
  name: 'ration-card.pdf',
  contentType: 'application/pdf',
  size: 421_888,
  sha256: 'a'.repeat(64),
} as const;

/** Drives the apply flow of one service as `uid`, whose drafts it first removes. */
export async function createApplyDriver(
  context: ScenarioContext,
  serviceId: string,
  uid = 'citizen2',
) {
  const { page, t, language, open } = context;
  const driver = createScreenDriver(context);
  await remoteCommands.deleteCollection(`users/${uid}/drafts`);
  const service = serviceSchema.parse(
    await remoteCommands.readDocument(`services/${serviceId}`),
  );
  const version = serviceVersionSchema.parse(
    await remoteCommands.readDocument(
      getServiceVersionPath(serviceId, service.currentVersion),
    ),
  );
  const values = createSampleValues(version, {
    today: new Date().toISOString().slice(0, 10),
    index: 0,
    file: SAMPLE_FILE,
  });

  const getLabel = (key: string) =>
    localizeText(
      version.fields.find(field => field.key === key)?.label,
      language,
    );

  const serviceName = localizeText(service.name, language);
  const getServiceCard = () =>
    page.getByRole('button', { name: serviceName }).last();

  // The list is virtualised, so a row far down exists only after a search.
  async function openService() {
    await page.getByLabel(t('catalogue:searchServices')).fill(serviceName);
    await getServiceCard().click();
  }

  return {
    ...driver,
    values,
    getServiceCard,
    /** A file field's buttons are named `<action>: <field label>`. */
    getFileButton: (actionKey: string, fieldKey: string) =>
      page.getByRole('button', {
        name: `${t(actionKey)}: ${getLabel(fieldKey)}`,
        exact: true,
      }),
    getLabel,
    waitForPage: (number: number) =>
      page
        .getByText(
          t('apply:form.progress', { number, total: version.sections?.length }),
        )
        .waitFor(),
    async storeDraft(overrides: Partial<RemoteDraft> = {}) {
      const draft: RemoteDraft = {
        formatVersion: FORMAT_VERSION,
        id: randomUUID(),
        tenantId: service.tenantId,
        serviceId,
        version: version.version,
        values,
        fileIds: [],
        mode: 'online',
        walkIn: null,
        deliveryMode: null,
        eligibilityAnswers: {},
        identity: null,
        signature: null,
        isEdited: true,
        hasConflict: false,
        updatedAt: new Date().toISOString(),
        revision: 1,
        writerId: 'screenshots',
        ...overrides,
      };
      await remoteCommands.mergeDocument(getDraftPath(uid, draft.id), draft);
    },
    openApp: () =>
      open({ variant: 'citizen', login: uid, tenant: service.tenantId }),
    async openDraft() {
      await driver.openTab('applications');
      await driver.getText('apply:draft.state.draft').click();
    },
    openService,
    async pressApply() {
      await openService();
      await driver.press('catalogue:apply');
    },
  };
}
