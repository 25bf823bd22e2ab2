import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { Stack } from '../basics/layout';
import { SectionTitle } from '../content/SectionTitle';
import { ErrorState } from '../states/ErrorState';
import { Notice } from '../states/Notice';
import { Skeleton } from '../states/Skeleton';
import { BODY_STYLE } from './ScrollBody';

interface Props<Item> {
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactNode;
  getKey: (item: Item) => string;
  empty: ReactNode;
  header?: ReactNode;
  /** A title is inserted wherever this value differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  isLoading?: boolean;
  errorMessage?: string;
  onRetry?: () => void;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

export function List<Item>({
  items,
  renderItem,
  getKey,
  empty,
  header,
  getSectionTitle,
  isLoading,
  errorMessage,
  onRetry,
  onRefresh,
  isRefreshing = false,
  onEndReached,
  isLoadingMore,
}: Props<Item>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasItems = Boolean(items?.length);

  function renderRow({ item, index }: { item: Item; index: number }) {
    const title = getSectionTitle?.(item);
    const previousItem = items?.[index - 1];
    const isSectionStart =
      previousItem === undefined || getSectionTitle?.(previousItem) !== title;
    return (
      <Stack>
        {title && isSectionStart ? <SectionTitle title={title} /> : null}
        {renderItem(item, index)}
      </Stack>
    );
  }

  function renderPlaceholder() {
    if (errorMessage) {
      return <ErrorState message={errorMessage} onRetry={onRetry} />;
    }
    return isLoading || !items ? <Skeleton /> : empty;
  }

  const errorNotice =
    hasItems && errorMessage ? (
      <Notice
        tone="error"
        message={errorMessage}
        action={onRetry && { label: t('retry'), onPress: onRetry }}
      />
    ) : null;

  return (
    <FlatList
      data={items}
      keyExtractor={item => getKey(item)}
      renderItem={renderRow}
      ListHeaderComponent={
        <Stack>
          {header}
          {errorNotice}
          {/* Replaces the list's own gap, so a header that renders nothing takes no space. */}
          <View />
        </Stack>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={styles.placeholder}>{renderPlaceholder()}</View>
      }
      ListFooterComponent={isLoadingMore ? <Skeleton count={1} /> : null}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryText}
          />
        )
      }
      onEndReached={hasItems ? () => onEndReached?.() : undefined}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={BODY_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACING.md },
  placeholder: { flexGrow: 1 },
});
