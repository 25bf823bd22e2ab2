import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { Button, type ButtonAction } from '../basics/Button';
import { Text } from '../basics/Text';

interface Props {
  title: string;
  action?: ButtonAction;
}

export function SectionTitle({ title, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.stripe} />
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <Button variant="link" {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  heading: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  stripe: {
    width: 4,
    height: 16,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  // Keeps the touch target without making the row taller than its title.
  action: { marginVertical: -SPACING.md, maxWidth: '100%' },
}));
