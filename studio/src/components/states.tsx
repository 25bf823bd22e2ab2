import type { ReactNode } from 'react';
import type { SWRResponse } from 'swr';
import type { Tone } from '../../../src/theme/palettes';
import { Button } from './Button';
import { describeError, type ErrorMessages } from './describeError';
import { Icon, TintedIcon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  attention: 'alert-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
  neutral: 'ellipse-outline',
};

interface ToneProps {
  tone: Tone;
  children: ReactNode;
}

export function Badge({
  tone,
  icon,
  children,
}: ToneProps & { icon?: IconName }) {
  return (
    <span className={`badge tone-${tone}`}>
      {icon && <Icon name={icon} />}
      {children}
    </span>
  );
}

export function Notice({
  tone,
  children,
  actions,
}: ToneProps & { actions?: ReactNode }) {
  return (
    <div
      className={`notice tone-${tone}`}
      role={tone === 'error' ? 'alert' : undefined}
    >
      <Icon name={TONE_ICONS[tone]} />
      <div className="grow">{children}</div>
      {actions}
    </div>
  );
}

export function ErrorNotice({
  error,
  messages,
}: {
  error: unknown;
  messages?: ErrorMessages;
}) {
  return error ? (
    <Notice tone="error">{describeError(error, messages)}</Notice>
  ) : null;
}

export function Loading() {
  return (
    <div className="skeleton" role="status" aria-label="Loading">
      <div />
      <div />
      <div />
    </div>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  return (
    <div className="empty-state">
      <TintedIcon name={icon} />
      <strong>{title}</strong>
      <p>{text}</p>
      {children}
    </div>
  );
}

interface ResourceProps<T> {
  resource: SWRResponse<T>;
  children: (data: T) => ReactNode;
}

/** Shows the loading and error states of `resource`, and its data once there is any. */
export function Resource<T>({ resource, children }: ResourceProps<T>) {
  const { data, error, isValidating, mutate } = resource;
  return (
    <>
      {error && (
        <Notice
          tone="error"
          actions={
            <Button isBusy={isValidating} onClick={() => mutate()}>
              Try again
            </Button>
          }
        >
          {describeError(error)}
        </Notice>
      )}
      {data === undefined ? !error && <Loading /> : children(data)}
    </>
  );
}
