import type { Service } from '@arzi/domain';
import { setServiceActiveContract } from '@arzi/domain/src/authoring';
import { useState } from 'react';
import { useLocation } from 'wouter';
import { useServices, useWorkspace } from '../app/contexts';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { formatText } from '../components/format';
import { NotFoundPage, Page } from '../components/Page';
import { ErrorNotice, Resource } from '../components/states';
import { showToast } from '../components/Toast';
import { useAction } from '../components/useAction';
import { getDraftLink } from '../editor/locations';
import { findDepartment, getPublicUrl } from './departments';
import { ServiceStatus } from './ServiceStatus';
import { useDraftCreation } from './useDraftCreation';
import { useTenantServices } from './useTenantServices';
import { VersionHistory } from './VersionHistory';

function PublicLink({ service }: { service: Service }) {
  const url = getPublicUrl(useWorkspace(), service);
  const copyLink = useAction(async () => {
    await navigator.clipboard.writeText(url);
    showToast('Link copied');
  });
  return (
    <>
      <div className="feature-card panel row">
        <div className="grow">
          <div className="row">
            <strong>Public page</strong>
            <ServiceStatus service={service} />
          </div>
          <a href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        </div>
        <Button icon="copy-outline" onClick={() => copyLink.run()}>
          Copy link
        </Button>
      </div>
      <ErrorNotice
        error={copyLink.error}
        messages={{
          internal:
            'The browser did not allow copying. Select the link and copy it.',
        }}
      />
    </>
  );
}

function PublishedService({
  service,
  onChanged,
}: {
  service: Service;
  onChanged(): Promise<unknown>;
}) {
  const { call, catalogue, drafts } = useServices();
  const workspace = useWorkspace();
  const createDraft = useDraftCreation();
  const [, navigate] = useLocation();
  const [isConfirming, setIsConfirming] = useState(false);
  const activationLabel = service.active ? 'Deactivate' : 'Reactivate';

  const openDraft = useAction(async () => {
    const ownDraft = (await drafts.listDrafts([service.departmentId])).find(
      ({ ownerUid, base }) =>
        ownerUid === workspace.staff.uid && base?.serviceId === service.id,
    );
    if (ownDraft) {
      navigate(getDraftLink(ownDraft.id));
    } else {
      await createDraft(await catalogue.readCurrentDefinition(service), {
        serviceId: service.id,
        version: service.currentVersion,
      });
    }
  });

  async function toggleActive() {
    await call(setServiceActiveContract, {
      serviceId: service.id,
      active: !service.active,
    });
    await onChanged();
  }

  return (
    <Page
      title={formatText(service.name)}
      description={formatText(
        findDepartment(workspace, service.departmentId)?.name,
      )}
      actions={
        <>
          <Button onClick={() => setIsConfirming(true)}>
            {activationLabel}
          </Button>
          <Button
            variant="primary"
            icon="create-outline"
            isBusy={openDraft.isPending}
            onClick={() => openDraft.run()}
          >
            Edit
          </Button>
        </>
      }
    >
      <ErrorNotice error={openDraft.error} />
      <PublicLink service={service} />
      <VersionHistory service={service} />
      {isConfirming && (
        <Dialog
          title={`${activationLabel} this service?`}
          submitLabel={activationLabel}
          onSubmit={toggleActive}
          onClose={() => setIsConfirming(false)}
        >
          <p>
            {service.active
              ? 'Nobody can apply until you reactivate it. Submitted applications carry on.'
              : 'People can find it and apply again at once.'}{' '}
            Those who subscribe to its alerts are told.
          </p>
        </Dialog>
      )}
    </Page>
  );
}

export function ServicePage({ serviceId }: { serviceId: string }) {
  const { designerDepartmentIds } = useWorkspace().staff;
  const services = useTenantServices();
  const service = services.data?.find(
    ({ id, departmentId }) =>
      id === serviceId && designerDepartmentIds.includes(departmentId),
  );
  if (service) {
    return (
      <PublishedService service={service} onChanged={() => services.mutate()} />
    );
  }
  if (services.data && !services.isValidating && !services.error) {
    return <NotFoundPage />;
  }
  return (
    <Page title="Opening the service">
      <Resource resource={{ ...services, data: undefined }}>
        {() => null}
      </Resource>
    </Page>
  );
}
