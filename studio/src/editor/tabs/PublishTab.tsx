import { getTenantMemberId, type Service } from '@arzi/domain';
import {
  listMissingTranslations,
  publishServiceVersionContract,
} from '@arzi/domain/src/authoring';
import { useState } from 'react';
import { Link, useLocation } from 'wouter';
import { useServices, useWorkspace } from '../../app/contexts';
import { useTenantServices } from '../../catalogue/useTenantServices';
import { Button } from '../../components/Button';
import { formatCount } from '../../components/format';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Page';
import { ErrorNotice, Notice, Resource } from '../../components/states';
import { showToast } from '../../components/Toast';
import { useAction } from '../../components/useAction';
import { formatPath, useProblems, type Problem } from '../../forms/problems';
import { DefinitionSummary } from '../DefinitionSummary';
import { useEditor } from '../editorContext';
import { describeLocation, findTabId, getDraftLink } from '../locations';
import { OfficeNotice, ReplacementNotices } from '../publishNotices';

const PUBLISH_ERRORS = {
  'definition-invalid':
    "The server found a problem. Your government's settings may have changed; reload Studio to see it.",
  'already-exists':
    'Another department has just taken this web address. Change it under Details.',
};

function ProblemList({ problems }: { problems: Problem[] }) {
  const { definition, draft } = useEditor();
  return (
    <Section
      title={`${formatCount(problems.length, 'problem')} to fix`}
      description="Open each one to correct it. Your draft is kept meanwhile."
    >
      <ul className="problem-list">
        {problems.map(({ path, message }, index) => (
          <li key={index}>
            <Link
              href={`${getDraftLink(draft.id, findTabId(path))}/${encodeURIComponent(formatPath(path))}`}
            >
              <Icon name="alert-circle" />
              <span className="grow">
                <strong>{describeLocation(definition.value, path)}</strong>{' '}
                <small>{message}</small>
              </span>
              <Icon name="chevron-forward" />
            </Link>
          </li>
        ))}
      </ul>
    </Section>
  );
}

function PublishForm({ service }: { service: Service | undefined }) {
  const { call, drafts } = useServices();
  const { tenant } = useWorkspace();
  const { definition, draft, store } = useEditor();
  const [, navigate] = useLocation();
  const [idempotencyKey] = useState(() => crypto.randomUUID());
  const missingCount = listMissingTranslations(
    definition.value,
    tenant.languages,
  ).length;

  const publish = useAction(async () => {
    await store.getState().save();
    if (store.getState().saveStatus !== 'saved') {
      throw store.getState().saveError;
    }
    const { serviceId, version } = await call(publishServiceVersionContract, {
      idempotencyKey,
      definitionJson: JSON.stringify(definition.value),
    });
    await drafts.deleteDraft(draft.id);
    showToast(`Version ${version} is published`);
    navigate(`/services/${serviceId}`, { replace: true });
  });

  return (
    <Section
      title="Ready to publish"
      description="A published version never changes. To correct it later, publish another."
    >
      <DefinitionSummary />
      <Notice tone="success">No problems were found.</Notice>
      <OfficeNotice />
      {missingCount > 0 && (
        <Notice tone="attention">
          English will be shown in place of{' '}
          <Link href={getDraftLink(draft.id, 'translations')}>
            {formatCount(missingCount, 'missing translation')}
          </Link>
          .
        </Notice>
      )}
      {service ? (
        <ReplacementNotices service={service} />
      ) : (
        <Notice tone="info">
          This is a new service, so no applicant's draft is affected.
        </Notice>
      )}
      <ErrorNotice
        error={publish.error}
        messages={{
          ...PUBLISH_ERRORS,
          'revision-conflict': 'First choose which changes to keep.',
        }}
      />
      <div className="row">
        <Button
          variant="primary"
          icon="rocket-outline"
          isBusy={publish.isPending}
          onClick={() => publish.run()}
        >
          Publish version {(service?.currentVersion ?? 0) + 1}
        </Button>
      </div>
    </Section>
  );
}

export function PublishTab() {
  const { tenantId, departmentId, slug } = useEditor().definition.value.service;
  const problems = useProblems([]);
  const tenantServices = useTenantServices();
  if (problems.length > 0) {
    return <ProblemList problems={problems} />;
  }
  return (
    <Resource resource={tenantServices}>
      {services => {
        const service = services.find(
          ({ id }) => id === getTenantMemberId(tenantId, slug),
        );
        return service && service.departmentId !== departmentId ? (
          <ProblemList
            problems={[
              {
                path: ['service', 'slug'],
                message:
                  'A service of another department has this web address.',
              },
            ]}
          />
        ) : (
          <PublishForm service={service} />
        );
      }}
    </Resource>
  );
}
