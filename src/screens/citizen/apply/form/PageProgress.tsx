import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar, Row, Stack, Text } from '../../../../components';
import { SPACING } from '../../../../theme';

interface Props {
  title: string;
  /** Starts at 1. */
  pageNumber: number;
  pageCount: number;
}

export function PageProgress({ title, pageNumber, pageCount }: Props) {
  const { t } = useTranslation('apply');
  const label = t('form.progress', { number: pageNumber, total: pageCount });
  return (
    <Stack gap="sm" style={styles.progress}>
      <Row isSpread isWrapping gap="sm">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {pageCount > 1 && (
          <Text variant="small" color="secondaryText">
            {label}
          </Text>
        )}
      </Row>
      {pageCount > 1 && (
        <ProgressBar progress={pageNumber / pageCount} label={label} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ progress: { paddingBottom: SPACING.sm } });
