import { formatPaise, type Service } from '@arzi/domain';
import { useState } from 'react';
import { Link } from 'wouter';
import { useWorkspace } from '../app/contexts';
import { Button } from '../components/Button';
import { formatCount, formatText } from '../components/format';
import { TintedIcon } from '../components/Icon';
import { Page, Section } from '../components/Page';
import { EmptyState, Resource } from '../components/states';
import { Table } from '../components/Table';
import { findDepartment } from './departments';
import { DraftTable } from './DraftTable';
import { ImportDialog } from './ImportDialog';
import { NewServiceDialog } from './NewServiceDialog';
import { ServiceStatus } from './ServiceStatus';
import { useDrafts } from './useDrafts';
import { useTenantServices } from './useTenantServices';

function formatFee({ feePaise, hasVariableFee }: Service): string {
  if (hasVariableFee) {
    return 'By rule';
  }
  return feePaise === 0 ? 'Free' : formatPaise(feePaise);
}

function ServiceTable({ services }: { services: Service[] }) {
  const workspace = useWorkspace();
  const ownServices = services.filter(service =>
    workspace.staff.designerDepartmentIds.includes(service.departmentId),
  );
  if (ownServices.length === 0) {
    return (
      <EmptyState
        icon="rocket-outline"
        title="Nothing is published yet"
        text="Choose New service to design your department's first one."
      />
    );
  }
  return (
    <Table
      items={ownServices}
      getKey={service => service.id}
      columns={{
        Service: service => (
          <div className="row">
            <TintedIcon
              name={`${service.icon}-outline`}
              tint={findDepartment(workspace, service.departmentId)?.tint}
            />
            <Link className="title-link" href={`/services/${service.id}`}>
              {formatText(service.name)}
            </Link>
          </div>
        ),
        Department: service =>
          formatText(findDepartment(workspace, service.departmentId)?.name),
        Fee: formatFee,
        'Decided within': service =>
          service.slaDays === 0
            ? 'The same day'
            : formatCount(service.slaDays, 'day'),
        Version: service => service.currentVersion,
        Status: service => <ServiceStatus service={service} />,
      }}
    />
  );
}

export function ServicesPage() {
  const services = useTenantServices();
  const drafts = useDrafts();
  const [dialog, setDialog] = useState<'new' | 'import' | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <Page
      title="Services"
      description="What your departments offer, and what they are working on."
      actions={
        <>
          <Button
            icon="cloud-upload-outline"
            onClick={() => setDialog('import')}
          >
            Import
          </Button>
          <Button
            variant="primary"
            icon="add"
            disabled={!services.data}
            onClick={() => setDialog('new')}
          >
            New service
          </Button>
        </>
      }
    >
      <Section title="Drafts">
        <Resource resource={drafts}>
          {items =>
            items.length > 0 ? (
              <DraftTable drafts={items} onDeleted={() => drafts.mutate()} />
            ) : (
              <p className="empty-list">
                No drafts. Create a new service, or open a published one to
                change it.
              </p>
            )
          }
        </Resource>
      </Section>
      <Section title="Published">
        <Resource resource={services}>
          {items => <ServiceTable services={items} />}
        </Resource>
      </Section>
      {dialog === 'new' && (
        <NewServiceDialog
          services={services.data ?? []}
          onClose={closeDialog}
        />
      )}
      {dialog === 'import' && <ImportDialog onClose={closeDialog} />}
    </Page>
  );
}
