import { useEffect, useRef, type ReactNode } from 'react';
import { Link } from 'wouter';
import { EmptyState } from './states';

/** Names the browser tab, and takes the focus on arrival so that the keyboard starts at the content. */
export function PageTitle({ children }: { children: string }) {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useEffect(() => headingRef.current?.focus(), []);
  useEffect(() => {
    document.title = `${children} · Arzi Studio`;
  }, [children]);
  return (
    <h1 ref={headingRef} tabIndex={-1}>
      {children}
    </h1>
  );
}

interface TitledProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: TitledProps) {
  return (
    <div className="page">
      <div className="row">
        <div className="grow">
          <PageTitle>{title}</PageTitle>
          {description && <p className="secondary-text">{description}</p>}
        </div>
        {actions}
      </div>
      {children}
    </div>
  );
}

export function Section({
  title,
  description,
  actions,
  children,
}: TitledProps) {
  return (
    <section className="stack">
      <div className="row">
        <div className="grow">
          <h2>{title}</h2>
          {description && <p className="secondary-text">{description}</p>}
        </div>
        {actions}
      </div>
      {children}
    </section>
  );
}

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon="compass-outline"
        title="There is nothing here for you"
        text="It may have been published or deleted, or it belongs to a department or a role that your account does not have."
      >
        <Link href="/" className="button primary">
          Go to the start page
        </Link>
      </EmptyState>
    </Page>
  );
}
