import {
  ArziError,
  TINTS,
  endpointSchema,
  saveTenantMemberContract,
  slugSchema,
  type Department,
  type Endpoint,
  type LocalizedText,
  type Office,
} from '@arzi/domain';
import { capitalize } from 'es-toolkit';
import { z } from 'zod';
import { useServices, useWorkspace } from '../app/contexts';
import { formatText } from '../components/format';
import { TintedIcon } from '../components/Icon';
import { deriveSlug } from '../editor/keys';
import { IconChoice, Select } from '../forms/choiceInputs';
import { TextInput } from '../forms/textInputs';
import { RecordsPage } from './RecordsPage';
import { TranslatedInputs, requiredTextSchema } from './TranslatedInputs';

type Editable<Stored> = Omit<Stored, 'formatVersion' | 'id' | 'tenantId'>;
interface Member {
  slug: string;
  name: LocalizedText;
}

const memberSchema = z.object({ name: requiredTextSchema });
const TINT_OPTIONS = TINTS.map(value => ({ value, label: capitalize(value) }));
const renderName = ({ name }: Member) => <strong>{formatText(name)}</strong>;

/** The props that the three pages share. An empty slug is derived from the name. */
function useMemberProps(collection: 'departments' | 'offices' | 'endpoints') {
  const { call } = useServices();
  const workspace = useWorkspace();
  const usedSlugs = workspace[collection].map(({ slug }) => slug);
  return {
    getKey: ({ slug }: Member) => slug,
    getName: ({ name }: Member) => formatText(name),
    errorMessages: {
      'already-exists': 'Another department has this web address.',
    },
    async onSave(member: Member, isNew: boolean) {
      const slug =
        member.slug ||
        deriveSlug(formatText(member.name), usedSlugs, collection);
      if (isNew && usedSlugs.includes(slug)) {
        throw new ArziError(
          'already-exists',
          `slug ${slug} is already in ${collection}`,
        );
      }
      await call(
        saveTenantMemberContract,
        saveTenantMemberContract.request.parse({
          collection,
          record: { ...member, slug },
        }),
      );
      await workspace.reloadWorkspace();
    },
  };
}

export function DepartmentsPage() {
  const { departments, tenant } = useWorkspace();
  return (
    <RecordsPage<Editable<Department>>
      {...useMemberProps('departments')}
      title="Departments"
      description="Each service belongs to one. A department cannot be removed, because published services name it."
      noun="department"
      icon="business-outline"
      items={departments}
      newItem={{ slug: '', name: {}, icon: 'business', tint: 'amber' }}
      schema={memberSchema.extend({ slug: slugSchema })}
      columns={{
        Department: department => (
          <div className="row">
            <TintedIcon name={department.icon} tint={department.tint} />
            {renderName(department)}
          </div>
        ),
        'Short name': ({ shortName }) => formatText(shortName),
        'Public page': ({ slug }) => (
          <a
            href={`${tenant.baseUrl}/${tenant.id}/${slug}`}
            target="_blank"
            rel="noreferrer"
          >
            /{tenant.id}/{slug}
          </a>
        ),
      }}
    >
      {(department, isNew) => (
        <>
          <TranslatedInputs binding={department.select('name')} label="Name" />
          <TranslatedInputs
            binding={department.select('shortName')}
            label="Short name"
          />
          <div className="columns">
            <TextInput
              binding={department.select('slug')}
              label="Web address"
              hint="Such as “revenue”. It cannot change later."
              disabled={!isNew}
            />
            <Select
              binding={department.select('tint')}
              label="Colour"
              options={TINT_OPTIONS}
            />
          </div>
          <IconChoice binding={department.select('icon')} />
        </>
      )}
    </RecordsPage>
  );
}

export function OfficesPage() {
  return (
    <RecordsPage<Editable<Office>>
      {...useMemberProps('offices')}
      title="Offices"
      description="A service can send each application to the office that the applicant's answers select."
      noun="office"
      icon="location-outline"
      items={useWorkspace().offices}
      newItem={{ slug: '', name: {} }}
      schema={memberSchema}
      columns={{
        Office: renderName,
        Address: ({ address }) => formatText(address),
      }}
    >
      {office => (
        <>
          <TranslatedInputs binding={office.select('name')} label="Name" />
          <TranslatedInputs
            binding={office.select('address')}
            label="Address"
          />
        </>
      )}
    </RecordsPage>
  );
}

export function EndpointsPage() {
  return (
    <RecordsPage<Editable<Endpoint>>
      {...useMemberProps('endpoints')}
      title="Web services"
      description="The only addresses that a service's steps may call, such as a property-tax lookup."
      noun="web service"
      icon="git-network-outline"
      items={useWorkspace().endpoints}
      newItem={{ slug: '', name: {}, url: '' }}
      schema={memberSchema.extend({ url: endpointSchema.shape.url })}
      columns={{
        'Web service': renderName,
        Address: ({ url }) => <code>{url}</code>,
      }}
    >
      {endpoint => (
        <>
          <TranslatedInputs binding={endpoint.select('name')} label="Name" />
          <TextInput
            binding={endpoint.select('url')}
            label="Address"
            type="url"
            hint="Applicants' answers are sent here."
            placeholder="https://"
          />
        </>
      )}
    </RecordsPage>
  );
}
