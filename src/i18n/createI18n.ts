import type { Language } from '@arzi/domain';
import { createInstance, type i18n } from 'i18next';
import { NAMESPACES } from './namespaces';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    ns: Object.keys(NAMESPACES),
    resources: {},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: { escapeValue: false },
  });
  for (const [namespace, bundles] of Object.entries(NAMESPACES)) {
    for (const [bundleLanguage, bundle] of Object.entries(bundles)) {
      instance.addResourceBundle(bundleLanguage, namespace, bundle);
    }
  }
  return instance;
}
