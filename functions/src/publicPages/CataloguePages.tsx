import {
  localizeText,
  type Department,
  type Language,
  type Service,
  type Tenant,
} from '@arzi/domain';
import { Page } from '../web/Page';
import { Breadcrumbs } from './Breadcrumbs';
import { describeDeadline, describeFee, getPageUrl, type Site } from './site';
import { PAGE_TEXTS } from './texts';

export interface DepartmentListing {
  department: Department;
  /** Active ones only. */
  services: Service[];
}

function ServiceList({
  site,
  department,
  services,
}: DepartmentListing & { site: Site }) {
  const { language } = site;
  return (
    <ul className="services">
      {services.map(service => (
        <li key={service.id}>
          <a
            className="card"
            href={getPageUrl(site, department.slug, service.slug)}
          >
            <span>
              <strong>{localizeText(service.name, language)}</strong>
              <span className="caption">
                {PAGE_TEXTS[language].fee}: {describeFee(service, language)} ·{' '}
                {describeDeadline(service, language)}
              </span>
            </span>
            <svg width="20" height="20" viewBox="0 0 20 20" aria-hidden="true">
              <path
                d="m7 4 6 6-6 6"
                fill="none"
                stroke="currentColor"
                strokeWidth="2"
              />
            </svg>
          </a>
        </li>
      ))}
    </ul>
  );
}

export function TenantPage({
  site,
  listings,
}: {
  site: Site;
  listings: DepartmentListing[];
}) {
  const texts = PAGE_TEXTS[site.language];
  const openListings = listings.filter(listing => listing.services.length > 0);
  return (
    <Page {...site} title={texts.services}>
      <h1>{texts.services}</h1>
      <p className="secondary">
        {openListings.length > 0 ? texts.introduction : texts.noServices}
      </p>
      {openListings.map(listing => (
        <section className="group" key={listing.department.id}>
          <h2>
            <a href={getPageUrl(site, listing.department.slug)}>
              {localizeText(listing.department.name, site.language)}
            </a>
          </h2>
          <ServiceList site={site} {...listing} />
        </section>
      ))}
    </Page>
  );
}

export function DepartmentPage({
  site,
  listing,
}: {
  site: Site;
  listing: DepartmentListing;
}) {
  const texts = PAGE_TEXTS[site.language];
  const title = localizeText(listing.department.name, site.language);
  return (
    <Page {...site} title={title}>
      <Breadcrumbs site={site} />
      <h1>{title}</h1>
      <p className="secondary">
        {listing.services.length > 0 ? texts.introduction : texts.noServices}
      </p>
      <ServiceList site={site} {...listing} />
    </Page>
  );
}

export function NotFoundPage({
  tenant,
  language,
}: {
  tenant: Tenant | null;
  language: Language;
}) {
  const texts = PAGE_TEXTS[language];
  return (
    <Page tenant={tenant} language={language} title={texts.notFound}>
      {tenant && <Breadcrumbs site={{ tenant, language }} />}
      <h1>{texts.notFound}</h1>
      <p className="secondary">{texts.notFoundHint}</p>
    </Page>
  );
}
