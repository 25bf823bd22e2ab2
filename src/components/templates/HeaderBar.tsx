import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

export interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  isTabRoot?: boolean;
}

export function HeaderBar({
  title,
  subtitle,
  onBack,
  actions,
  isTabRoot,
}: HeaderBarProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && (
        <IconButton icon="arrow-back" label={t('back')} onPress={onBack} />
      )}
      <View style={[styles.titles, isTabRoot && styles.inlineTitles]}>
        {title ? (
          <Text role="heading" variant={isTabRoot ? 'title' : 'heading'}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="small" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  withBack: { paddingLeft: SPACING.sm },
  titles: { flex: 1, paddingRight: SPACING.sm },
  inlineTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  actions: {
    maxWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
