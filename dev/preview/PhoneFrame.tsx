import { formatPreviewQuery, type PreviewOptions } from './previewOptions';

const VARIANTS = [
  { variant: 'citizen', name: 'Arzi' },
  { variant: 'workflow', name: 'Arzi Desk' },
] as const;

/** The iframe gives the app a phone-sized window, which modals and `Dimensions` use. */
export function PhoneFrame({ options }: { options: PreviewOptions }) {
  return (
    <div className="desktop">
      <nav>
        {VARIANTS.map(({ variant, name }) => (
          <a
            key={variant}
            href={formatPreviewQuery({ variant })}
            aria-current={variant === options.variant}
          >
            {name}
          </a>
        ))}
      </nav>
      <iframe
        title="Phone"
        src={window.location.href}
        allow="clipboard-write"
      />
    </div>
  );
}
