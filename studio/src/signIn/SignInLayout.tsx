import type { ReactNode } from 'react';
import { Logo } from '../components/Icon';
import { PageTitle } from '../components/Page';

const COLUMN_POSITIONS = [16, 38, 60, 82, 104];

export function SignInLayout({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <div className="sign-in">
      <header className="panel">
        <Logo />
        <div>
          <p className="headline">Put a service online without code</p>
          <p className="secondary-text">
            Design the form, the steps and the certificate, then publish them to
            every phone.
          </p>
        </div>
        <svg className="building" viewBox="0 0 130 110" aria-hidden>
          <circle cx={102} cy={22} r={22} />
          <path d="M65 14l61 30v10H4V44z" />
          {COLUMN_POSITIONS.map(x => (
            <rect key={x} x={x} y={58} width={10} height={38} />
          ))}
          <rect y={99} width={130} height={11} />
        </svg>
      </header>
      <main className="stack">
        <PageTitle>{title}</PageTitle>
        {children}
      </main>
    </div>
  );
}
