import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components';
import { SPACING } from '../../../theme';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 120;

/** Calls `onSearch`, which must be stable, once typing pauses. */
export function QueueSearch({ onSearch }: { onSearch(text: string): void }) {
  const { t } = useTranslation('tasks');
  const [text, setText] = useState('');

  useEffect(() => {
    const searchText = text.trim().slice(0, MAX_SEARCH_LENGTH);
    const timer = setTimeout(() => onSearch(searchText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <View style={styles.container}>
      <SearchField
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={t('search.placeholder')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: SPACING.sm } });
