import { debounce } from 'es-toolkit';
import { create } from 'zustand';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 6000;
const useToast = create(() => ({ message: '' }));
const hideToastLater = debounce(
  () => useToast.setState({ message: '' }),
  TOAST_DURATION_MS,
);

export function showToast(message: string): void {
  useToast.setState({ message });
  hideToastLater();
}

export function ToastRegion() {
  const { message } = useToast();
  return (
    <div role="status">
      {message && (
        <p className="toast panel">
          <Icon name="checkmark-circle" />
          {message}
        </p>
      )}
    </div>
  );
}
