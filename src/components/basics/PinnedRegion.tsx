import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../theme';

/** `Text`'s default `maxFontSizeMultiplier`. Undefined means no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** A region that does not scroll. It limits its text's size, to leave room for the body. */
export function PinnedRegion({ children, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} testID="pinned-region">
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {children}
      </MaxFontScaleContext>
    </View>
  );
}
