import { useEffect, useState } from 'react';
import { Link, Redirect, Route, Switch, useLocation } from 'wouter';
import { ADMINISTRATION_PAGES } from '../administration/administrationPages';
import { ServicePage } from '../catalogue/ServicePage';
import { ServicesPage } from '../catalogue/ServicesPage';
import { Button } from '../components/Button';
import { Icon, Logo, type IconName } from '../components/Icon';
import { NotFoundPage } from '../components/Page';
import type { EditorStore } from '../editor/createEditorStore';
import { EditorPage, type EditorParameters } from '../editor/EditorPage';
import { useServices, useWorkspace } from './contexts';

function NavigationLink({
  href,
  icon,
  label,
}: {
  href: string;
  icon: IconName;
  label: string;
}) {
  const [location] = useLocation();
  return (
    <Link
      href={href}
      aria-current={location.startsWith(href) ? 'page' : undefined}
    >
      <Icon name={icon} />
      {label}
    </Link>
  );
}

function hasUnsavedWork(editorStores: Map<string, EditorStore>): boolean {
  return [...editorStores.values()].some(
    store => store.getState().saveStatus !== 'saved',
  );
}

export function Shell() {
  const { auth } = useServices();
  const { tenant, staff, isDesigner, isTenantAdmin } = useWorkspace();
  // Kept by draft id above the pages, so that unsaved work outlives its page.
  const [editorStores] = useState(() => new Map<string, EditorStore>());

  useEffect(() => {
    function confirmUnload(event: Event) {
      if (hasUnsavedWork(editorStores)) {
        event.preventDefault();
      }
    }
    addEventListener('beforeunload', confirmUnload);
    return () => removeEventListener('beforeunload', confirmUnload);
  }, [editorStores]);

  function signOut() {
    if (
      !hasUnsavedWork(editorStores) ||
      // eslint-disable-next-line no-alert -- the same kind of prompt that closing the tab shows
      confirm('A draft has changes that are not saved. Sign out and lose them?')
    ) {
      void auth.signOut();
    }
  }

  const administrationPages = isTenantAdmin ? ADMINISTRATION_PAGES : [];
  return (
    <div className="shell">
      <header className="sidebar panel">
        <Logo />
        <p className="tenant-name">{tenant.name}</p>
        <nav aria-label="Studio">
          {isDesigner && (
            <NavigationLink
              href="/services"
              icon="apps-outline"
              label="Services"
            />
          )}
          {administrationPages.map(({ path, icon, title }) => (
            <NavigationLink key={path} href={path} icon={icon} label={title} />
          ))}
        </nav>
        <div className="account">
          <strong>{staff.name}</strong>
          <small>{staff.contact}</small>
        </div>
        <Button icon="log-out-outline" onClick={signOut}>
          Sign out
        </Button>
      </header>
      <main>
        <Switch>
          <Route path="/">
            <Redirect replace to={isDesigner ? '/services' : '/government'} />
          </Route>
          {isDesigner && (
            <>
              <Route path="/services" component={ServicesPage} />
              <Route<EditorParameters> path="/services/drafts/:draftId/:tabId?/:problemPath?">
                {parameters => (
                  <EditorPage
                    key={parameters.draftId}
                    editorStores={editorStores}
                    {...parameters}
                  />
                )}
              </Route>
              <Route path="/services/:serviceId">
                {({ serviceId }) => (
                  <ServicePage key={serviceId} serviceId={serviceId} />
                )}
              </Route>
            </>
          )}
          {administrationPages.map(({ path, component }) => (
            <Route key={path} path={path} component={component} />
          ))}
          <Route component={NotFoundPage} />
        </Switch>
      </main>
    </div>
  );
}
