import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '../../../../components';
import { useDraftStore } from '../../../../hooks/useDrafts';
import { SPACING } from '../../../../theme';

/** A phone while the latest change is only on this phone, and a cloud once it is synced. */
export function SavedMarker({ draftId }: { draftId: string }) {
  const { t } = useTranslation('apply');
  const isSynced = useStore(
    useDraftStore().store,
    state => !state.recordsById[draftId]?.isDirty,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t(isSynced ? 'form.savedToAccount' : 'form.savedOnPhone')}
      style={styles.marker}
    >
      <Icon
        name={isSynced ? 'cloud-done-outline' : 'phone-portrait-outline'}
        size={18}
        color="success"
      />
      <Text variant="caption" color="secondaryText">
        {t('form.saved')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
