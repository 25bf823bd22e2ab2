import type { Language } from '@arzi/domain';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { DesignProvider } from '../../src/components';
import { createI18n } from '../../src/i18n';

export function createWrapper(language: Language) {
  const i18n = createI18n(language);
  return function Wrapper({ children }: PropsWithChildren) {
    return <DesignProvider i18n={i18n}>{children}</DesignProvider>;
  };
}

export function renderComponent(
  element: ReactElement,
  { language = 'en' }: { language?: Language } = {},
) {
  return render(element, { wrapper: createWrapper(language) });
}
