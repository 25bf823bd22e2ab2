import type { ComponentProps } from 'react';
import { Icon, type IconName } from './Icon';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'text';
  icon?: IconName;
  /** Ignores presses, and unlike `disabled` keeps the focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isBusy,
  children,
  onClick,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      className={`button ${variant}`}
      aria-disabled={isBusy}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...props}
    >
      {isBusy ? <span className="spinner" /> : icon && <Icon name={icon} />}
      {children}
    </button>
  );
}

export function IconButton({
  icon,
  label,
  ...props
}: ComponentProps<'button'> & { icon: IconName; label: string }) {
  return (
    <button
      type="button"
      className="icon-button"
      aria-label={label}
      title={label}
      {...props}
    >
      <Icon name={icon} />
    </button>
  );
}
