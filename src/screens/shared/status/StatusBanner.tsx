import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice, OfflineBanner } from '../../../components';
import {
  useAppNavigation,
  useIsOnline,
  useOptionalSession,
  useOutbox,
  useOutboxItemAction,
} from '../../../hooks';
import { createThemedStyles, SPACING } from '../../../theme';

/** Reports a lost connection and whatever waits in the outbox. */
export function StatusBanner() {
  const isOnline = useIsOnline();
  if (useOptionalSession()) {
    return <OutboxBanner />;
  }
  return isOnline ? null : <OfflineBanner />;
}

function OutboxBanner() {
  const { t } = useTranslation('outbox');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { items, isRetryScheduled } = useStore(useOutbox().store);
  const getItemAction = useOutboxItemAction();
  const openOutbox = () => navigation.navigate('Outbox');
  const viewAction = { label: t('view'), onPress: openOutbox };

  function renderNotice() {
    const refusedCount = items.filter(item => item.status === 'refused').length;
    if (refusedCount > 0) {
      const message = t('banner.refused', { count: refusedCount });
      return <Notice tone="error" message={message} action={viewAction} />;
    }
    const deferredItem = items.find(item => item.status === 'deferred');
    if (deferredItem) {
      return (
        <Notice
          tone="attention"
          title={t('banner.backOnline')}
          message={deferredItem.label}
          action={{
            label: t('payNow'),
            onPress: getItemAction(deferredItem) ?? openOutbox,
          }}
        />
      );
    }
    if (items.length > 0 && isRetryScheduled) {
      const message = t('banner.retrying', { count: items.length });
      return <Notice tone="info" message={message} action={viewAction} />;
    }
    return null;
  }

  if (!isOnline) {
    return items.length > 0 ? (
      <OfflineBanner
        message={t('banner.waiting', { count: items.length })}
        onPress={openOutbox}
      />
    ) : (
      <OfflineBanner />
    );
  }
  const notice = renderNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
