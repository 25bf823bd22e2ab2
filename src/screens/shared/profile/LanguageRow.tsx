import { LANGUAGE_NAMES, LANGUAGES } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, PickerSheet } from '../../../components';
import { useCatalogue, usePreferences } from '../../../hooks';

export function LanguageRow() {
  const { t } = useTranslation('account');
  const { language, savePreferences } = usePreferences();
  const languages = useCatalogue().tenant?.languages ?? LANGUAGES;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsPickerVisible(true)}
      />
      <PickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('language')}
        options={languages.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        selectedValue={language}
        onSelect={value => savePreferences({ language: value })}
      />
    </>
  );
}
