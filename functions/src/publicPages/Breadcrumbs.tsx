import { localizeText, type Department } from '@arzi/domain';
import { getPageUrl, type Site } from './site';
import { PAGE_TEXTS } from './texts';

export function Breadcrumbs({
  site,
  department,
}: {
  site: Site;
  department?: Department;
}) {
  const texts = PAGE_TEXTS[site.language];
  return (
    <nav className="breadcrumbs" aria-label={texts.breadcrumbs}>
      <a href={getPageUrl(site)}>{texts.services}</a>
      {department && (
        <>
          <span aria-hidden="true">/</span>
          <a href={getPageUrl(site, department.slug)}>
            {localizeText(department.name, site.language)}
          </a>
        </>
      )}
    </nav>
  );
}
