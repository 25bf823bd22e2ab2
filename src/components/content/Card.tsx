import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import type { ButtonAction } from '../basics/Button';
import { Touchable } from '../basics/Touchable';
import { SectionTitle } from './SectionTitle';

interface Props extends PropsWithChildren {
  title?: string;
  action?: ButtonAction;
  onPress?: () => void;
  onLongPress?: () => void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  action,
  onPress,
  onLongPress,
  isHighlighted,
  style,
  children,
}: Props) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    title !== undefined && styles.titled,
    isHighlighted && styles.highlighted,
    style,
  ];
  const content = (
    <>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  titled: { paddingTop: SPACING.xs },
  highlighted: {
    borderColor: tints.amber.background,
    backgroundColor: colors.accentTint,
  },
}));
