import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme, useTypography } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface Props extends FieldProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  /** An `IconButton` inside the frame. */
  trailing?: ReactNode;
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  isPassword,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const { fontFamily, fontSize } = useTypography('body');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.frame,
          isFocused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        {prefix ? <Text color="secondaryText">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          {...(isPassword && {
            secureTextEntry: !isRevealed,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.text,
            { fontFamily, fontSize },
            inputProps.multiline && styles.multiline,
          ]}
        />
        {trailing ? (
          <View style={inputStyles.trailingButton}>{trailing}</View>
        ) : null}
        {isPassword && (
          <View style={inputStyles.trailingButton}>
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(isRevealed ? 'hidePassword' : 'showPassword')}
              color="secondaryText"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
