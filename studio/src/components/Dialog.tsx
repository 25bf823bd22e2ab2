import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Button } from './Button';
import type { ErrorMessages } from './describeError';
import { ErrorNotice } from './states';
import { useAction } from './useAction';

export interface DialogProps {
  title: string;
  submitLabel: string;
  errorMessages?: ErrorMessages;
  onClose(): void;
}

interface Props extends DialogProps {
  /** Keeps Escape from discarding typed text. */
  hasChanges?: boolean;
  /** The dialog closes when this resolves, unless to false. */
  onSubmit(): Promise<unknown>;
  children: ReactNode;
}

/** A modal form, open for as long as it is mounted. */
export function Dialog({
  title,
  submitLabel,
  errorMessages,
  hasChanges,
  onSubmit,
  onClose,
  children,
}: Props) {
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    // Returns the focus to the control that opened it.
    return () => dialog?.close();
  }, []);
  const submit = useAction(async () => {
    if ((await onSubmit()) !== false) {
      onClose();
    }
  });

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      onCancel={event => hasChanges && event.preventDefault()}
      onClose={onClose}
    >
      <form
        className="stack"
        noValidate
        onSubmit={event => {
          event.preventDefault();
          void submit.run();
        }}
      >
        <h2 id={titleId}>{title}</h2>
        {children}
        <ErrorNotice error={submit.error} messages={errorMessages} />
        <div className="row end">
          <Button onClick={onClose}>Cancel</Button>
          <Button type="submit" variant="primary" isBusy={submit.isPending}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
