import {
  CONTROL_HEIGHT,
  createThemedStyles,
  RADIUS,
  SPACING,
} from '../../theme';

/** The frame and text styles that every input shares. */
export const useInputStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  // An outline thickens the border without moving the content.
  focused: {
    borderColor: colors.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
  invalid: {
    borderColor: colors.error,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.error,
  },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    color: colors.text,
  },
  trailingButton: { marginRight: -SPACING.md },
}));
