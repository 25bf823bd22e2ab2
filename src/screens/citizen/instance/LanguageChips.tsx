import { LANGUAGE_NAMES, type Language } from '@arzi/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, SectionTitle, Stack } from '../../../components';
import { usePreferences } from '../../../hooks';
import { SPACING } from '../../../theme';

export function LanguageChips({ languages }: { languages: Language[] }) {
  const { t } = useTranslation('account');
  const { language, savePreferences } = usePreferences();
  return (
    <Stack style={styles.section}>
      <SectionTitle title={t('language')} />
      <ChipRow>
        {languages.map(code => (
          <Chip
            key={code}
            label={LANGUAGE_NAMES[code]}
            isSelected={code === language}
            onPress={() => savePreferences({ language: code })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.md },
});
