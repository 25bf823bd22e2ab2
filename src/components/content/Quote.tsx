import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Text } from '../basics/Text';

interface Props {
  text: string;
  caption?: string;
}

export function Quote({ text, caption }: Props) {
  return (
    <View style={useStyles().quote}>
      <Text>{text}</Text>
      {caption ? (
        <Text variant="small" color="secondaryText">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderLeftWidth: 4,
    borderColor: colors.accent,
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
}));
