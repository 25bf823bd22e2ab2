import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './useInputStyles';

interface Props extends FieldProps {
  value?: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input; `onPress` opens the sheet or picker that sets `value`. */
export function SelectField({
  label,
  hint,
  error,
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
}: Props) {
  const inputStyles = useInputStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={value}
        accessibilityHint={error ?? hint}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[inputStyles.frame, Boolean(error) && inputStyles.invalid]}
      >
        <Text color={value ? 'text' : 'placeholder'} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon name={icon} size={20} color="secondaryText" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.md },
});
