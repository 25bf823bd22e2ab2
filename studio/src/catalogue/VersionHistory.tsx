import {
  formatPaise,
  convertRupeesToPaise,
  type Service,
  type ServiceVersion,
} from '@arzi/domain';
import { createVersionDefinition } from '@arzi/domain/src/studio';
import useSWR from 'swr';
import { useServices, useWorkspace } from '../app/contexts';
import { Button } from '../components/Button';
import { formatCount, formatInstant } from '../components/format';
import { Section } from '../components/Page';
import { Badge, ErrorNotice, Resource } from '../components/states';
import { Table } from '../components/Table';
import { useAction } from '../components/useAction';
import { downloadDefinition } from './definitionFiles';
import { useDraftCreation } from './useDraftCreation';

function summarizeVersion({ fields, steps, rules }: ServiceVersion): string {
  return [
    formatCount(fields.length, 'field'),
    formatCount(steps.length, 'step'),
    formatCount(rules.length, 'rule'),
  ].join(' · ');
}

export function VersionHistory({ service }: { service: Service }) {
  const { catalogue } = useServices();
  const { tenant } = useWorkspace();
  const versions = useSWR(
    ['versions', service.id, service.currentVersion],
    () => catalogue.listVersions(service.id),
  );
  const createDraft = useAction(useDraftCreation());
  const base = { serviceId: service.id, version: service.currentVersion };
  return (
    <Section
      title="Version history"
      description="Submitted applications finish on the version that they were sent with."
    >
      <ErrorNotice error={createDraft.error} />
      <Resource resource={versions}>
        {items => (
          <Table
            items={items.toSorted(
              (first, second) => second.version - first.version,
            )}
            getKey={({ version }) => version}
            columns={{
              Version: ({ version }) => (
                <div className="row">
                  <strong>{version}</strong>
                  {version === service.currentVersion && (
                    <Badge tone="info">Current</Badge>
                  )}
                </div>
              ),
              Published: ({ publishedAt }) =>
                formatInstant(publishedAt, tenant),
              Contents: summarizeVersion,
              'Base fee': ({ fee }) => formatPaise(convertRupeesToPaise(fee)),
              Days: ({ slaDays }) => slaDays,
            }}
            renderActions={item => (
              <>
                {item.version !== service.currentVersion && (
                  <Button
                    variant="text"
                    aria-label={`Restore as a draft: version ${item.version}`}
                    isBusy={createDraft.isPending}
                    onClick={() =>
                      createDraft.run(
                        createVersionDefinition(service, item),
                        base,
                      )
                    }
                  >
                    Restore as a draft
                  </Button>
                )}
                <Button
                  variant="text"
                  aria-label={`Export version ${item.version}`}
                  onClick={() =>
                    downloadDefinition(
                      createVersionDefinition(service, item),
                      `${service.slug}.v${item.version}`,
                    )
                  }
                >
                  Export
                </Button>
              </>
            )}
          />
        )}
      </Resource>
    </Section>
  );
}
