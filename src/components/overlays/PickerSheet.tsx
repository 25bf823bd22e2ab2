import { normalizeSearchText } from '@arzi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../basics/Text';
import { Stack } from '../basics/layout';
import { SearchField } from '../inputs/SearchField';
import { SelectableCard } from '../inputs/SelectableCard';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface Props<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
}

export function PickerSheet<Value extends string | number>({
  isVisible,
  onClose,
  title,
  options,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matches = options.filter(({ label }) =>
    normalizeSearchText(label).includes(normalizeSearchText(query)),
  );

  function closeSheet() {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={title}
      isFullHeight={isSearchable}
    >
      {isSearchable && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('search')}
        />
      )}
      <Stack gap="sm">
        {matches.map(({ value, label, description }) => (
          <SelectableCard
            key={value}
            title={label}
            subtitle={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              closeSheet();
            }}
          />
        ))}
      </Stack>
      {matches.length === 0 && (
        <Text color="secondaryText" isCentered>
          {t('noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
