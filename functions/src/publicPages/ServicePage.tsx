import {
  listOrderedSteps,
  localizeText,
  type Department,
  type Service,
  type ServiceVersion,
} from '@arzi/domain';
import { Page } from '../web/Page';
import { Rows } from '../web/Rows';
import { Breadcrumbs } from './Breadcrumbs';
import { describeDeadline, describeFee, type Site } from './site';
import { PAGE_TEXTS } from './texts';

interface ServicePageProps {
  site: Site;
  department: Department;
  service: Service;
  serviceVersion: ServiceVersion;
  appLink: string;
  /** The QR code of `appLink`, as a data URL. */
  qrImageUrl: string;
}

function ListCard({
  title,
  items,
  isOrdered,
}: {
  title: string;
  items: string[];
  isOrdered?: boolean;
}) {
  const List = isOrdered ? 'ol' : 'ul';
  return (
    items.length > 0 && (
      <section className="card">
        <h2>{title}</h2>
        <List className="list">
          {items.map((item, index) => (
            <li key={index}>{item}</li>
          ))}
        </List>
      </section>
    )
  );
}

export function ServicePage({
  site,
  department,
  service,
  serviceVersion,
  appLink,
  qrImageUrl,
}: ServicePageProps) {
  const { language, tenant } = site;
  const texts = PAGE_TEXTS[language];
  const title = localizeText(service.name, language);
  const documentNames = serviceVersion.fields
    .filter(field => field.type === 'file')
    .map(field => localizeText(field.label, language));
  const stepNames = listOrderedSteps(serviceVersion)
    .map(step =>
      localizeText(step.name ?? tenant.roleNames[step.role], language),
    )
    .filter(Boolean);
  return (
    <Page {...site} title={title}>
      <Breadcrumbs site={site} department={department} />
      <h1>{title}</h1>
      {service.description && (
        <p className="secondary">
          {localizeText(service.description, language)}
        </p>
      )}
      {!service.active && <p className="notice attention">{texts.closed}</p>}
      <div className="card">
        <Rows
          rows={[
            { label: texts.fee, value: describeFee(service, language) },
            {
              label: texts.decidedWithin,
              value: describeDeadline(service, language),
            },
            {
              label: texts.whereToApply,
              value: service.modes.map(mode => texts[mode]).join(', '),
            },
          ]}
        />
      </div>
      <ListCard title={texts.documents} items={documentNames} />
      <ListCard title={texts.steps} items={stepNames} isOrdered />
      <div className="card centered">
        <a className="button" href={appLink}>
          {texts.openInApp}
        </a>
        <p className="caption">{texts.scanHint}</p>
        <img src={qrImageUrl} alt={texts.qrLabel} width="200" height="200" />
      </div>
    </Page>
  );
}
