import { useTranslation } from 'react-i18next';
import { useToast } from '../components';
import { useDevice } from './useAppCore';

/** Returns a function that copies text to the clipboard and confirms it with a toast. */
export function useCopyText() {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showToast = useToast();
  return (text: string) => {
    sharing.copyText(text);
    showToast(t('copied'));
  };
}
