import { SYSTEM_ROLES, departmentSchema, tenantSchema } from '@arzi/domain';
import {
  createDefinitionError,
  parseDefinitionFile,
} from '@arzi/domain/src/authoring';
import {
  checkTemplates,
  renderOutputPreviewContract,
} from '@arzi/domain/src/studio';
import { defineCallable } from '../core/callable';
import { consumeRateLimit } from '../core/rateLimit';
import { requireRecord } from '../core/records';
import { requireGrant } from '../core/staff';
import { renderSamplePdf } from '../documents/renderSamplePdf';

const PREVIEWS_PER_MINUTE = 60;

export const renderOutputPreview = defineCallable(
  renderOutputPreviewContract,
  async (context, { definitionJson, language }) => {
    const definition = parseDefinitionFile(definitionJson);
    const { tenantId, departmentId } = definition.service;
    await requireGrant(context, {
      role: SYSTEM_ROLES.designer,
      tenantId,
      departmentId,
    });
    const problems = checkTemplates(definition.content);
    if (problems.length > 0) {
      throw createDefinitionError(problems);
    }
    const [tenant, department] = await Promise.all([
      requireRecord(context, `tenants/${tenantId}`, tenantSchema),
      requireRecord(context, `departments/${departmentId}`, departmentSchema),
      consumeRateLimit(context, {
        key: `renderOutputPreview ${context.caller.uid}`,
        limit: PREVIEWS_PER_MINUTE,
        windowMs: 60_000,
      }),
    ]);
    const pdf = await renderSamplePdf(context, {
      definition,
      tenant,
      department,
      language,
    });
    return { pdfBase64: Buffer.from(pdf).toString('base64') };
  },
);
