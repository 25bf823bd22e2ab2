import { useEffect, useRef, type CSSProperties } from 'react';
import { classifyNavigation } from '../../src/device/classifyNavigation';
import type {
  DatePickerProps,
  FileViewerProps,
  WebPageViewProps,
} from '../../src/device/types';

/**
 * A page cannot observe the navigation of a cross-origin frame, so the sandbox
 * pages report it with `parent.postMessage({ navigationUrl }, '*')`.
 */
export function BrowserWebPageView(props: WebPageViewProps) {
  const { url, returnUrlPrefix, onReturn, onExternalLink, onLoadEnd } = props;
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent<{ navigationUrl?: string }>) {
      const navigationUrl = event.data?.navigationUrl;
      if (event.source !== frameRef.current?.contentWindow || !navigationUrl) {
        return;
      }
      const kind = classifyNavigation(navigationUrl, returnUrlPrefix);
      if (kind === 'return') {
        onReturn(navigationUrl);
      } else if (kind === 'external') {
        onExternalLink?.({ url: navigationUrl, isOpened: false });
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [returnUrlPrefix, onReturn, onExternalLink]);

  return (
    <iframe
      ref={frameRef}
      title="Web page"
      src={url}
      style={fillStyle}
      onLoad={onLoadEnd}
    />
  );
}

export function BrowserFileViewer(props: FileViewerProps) {
  const { uri, mimeType, accessibilityLabel, onError } = props;
  if (mimeType === 'application/pdf') {
    return (
      <iframe
        title={accessibilityLabel}
        src={`${uri}#toolbar=0&view=FitH`}
        style={fillStyle}
      />
    );
  }
  return (
    <img
      alt={accessibilityLabel}
      src={uri}
      style={fillStyle}
      onError={() => onError(new Error(`image ${uri} cannot be decoded`))}
    />
  );
}

export function BrowserDatePicker(props: DatePickerProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} style={dialogStyle} onCancel={props.onCancel}>
      <form
        style={formStyle}
        action={formData => props.onConfirm(String(formData.get('date')))}
      >
        <input
          required
          type="date"
          name="date"
          aria-label="Date"
          defaultValue={props.value ?? undefined}
          min={props.minimumDate}
          max={props.maximumDate}
          style={controlStyle}
        />
        <button type="submit" style={controlStyle}>
          {props.confirmLabel}
        </button>
        <button type="button" style={controlStyle} onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </form>
    </dialog>
  );
}

const fillStyle: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
  objectFit: 'contain',
};
const dialogStyle: CSSProperties = { border: 0, borderRadius: 16, padding: 20 };
const formStyle: CSSProperties = { display: 'grid', gap: 12, width: 220 };
const controlStyle: CSSProperties = { fontSize: 16, padding: 12 };
