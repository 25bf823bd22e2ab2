import { normalizeDigits } from '@arzi/domain';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { Stack } from '../basics/layout';
import { FieldError } from './Field';
import { useInputStyles } from './useInputStyles';

const DIGIT_COUNT = 6;

interface Props {
  label: string;
  value: string;
  onChangeText: (digits: string) => void;
  error?: string;
  autoFocus?: boolean;
}

/** One transparent input covers the boxes, so paste and SMS autofill work. */
export function OtpInput({
  label,
  value,
  onChangeText,
  error,
  autoFocus,
}: Props) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, DIGIT_COUNT - 1) : -1;

  function handleChangeText(text: string) {
    onChangeText(
      normalizeDigits(text).replace(/\D/g, '').slice(0, DIGIT_COUNT),
    );
  }

  return (
    <Stack gap="sm">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: DIGIT_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.frame,
                styles.box,
                index === activeIndex && [
                  inputStyles.focused,
                  styles.activeBox,
                ],
                Boolean(error) && inputStyles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          inputMode="numeric"
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  activeBox: { backgroundColor: colors.accentTint },
  // iOS does not deliver touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
}));
