import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import {
  createThemedStyles,
  FLOATING_SHADOW,
  RADIUS,
  useTheme,
  useTypography,
} from '../../theme';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { MaxFontScaleContext } from '../basics/PinnedRegion';
import { useInputStyles } from './useInputStyles';

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { fontFamily, fontSize } = useTypography('body');
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <View style={[inputStyles.frame, styles.pill]}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={maxFontScale}
        returnKeyType="search"
        placeholderTextColor={colors.placeholder}
        style={[inputStyles.text, { fontFamily, fontSize }]}
      />
      {inputProps.value !== '' && (
        <View style={inputStyles.trailingButton}>
          <IconButton
            icon="close-circle"
            label={t('clear')}
            color="placeholder"
            onPress={() => inputProps.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: 52,
    borderColor: colors.divider,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
}));
