import type { View } from 'react-native';

declare module 'react-native' {
  interface ScrollView {
    /** In React Native's Flow types, but missing from its TypeScript types. */
    getInnerViewRef(): View | null;
  }
}
