import { useEffect, useRef } from 'react';
import type { TextInput, View } from 'react-native';
import { SPACING } from '../../theme';
import type { DefinitionForm } from './useDefinitionForm';

/** Lets the form scroll to the field at `path` and focus its text input, if it has one. */
export function useFocusTarget(
  { scrollRef, focusHandlersByPath }: DefinitionForm,
  path: string,
) {
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    focusHandlersByPath.set(path, () => {
      inputRef.current?.focus();
      const contentView = scrollRef.current?.getInnerViewRef();
      if (contentView) {
        containerRef.current?.measureLayout(contentView, (_left, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.lg) }),
        );
      }
    });
    return () => {
      focusHandlersByPath.delete(path);
    };
  }, [scrollRef, focusHandlersByPath, path]);

  return { containerRef, inputRef };
}
