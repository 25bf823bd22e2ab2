import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InverseSurface, Notice, Row, Text } from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { useWallet } from '../../../hooks/useWallet';
import { useFormat } from '../../../i18n';
import { RADIUS, SPACING } from '../../../theme';

export function WalletCard() {
  const { t } = useTranslation(['operator', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const { resource, balancePaise } = useWallet();
  if (balancePaise === undefined && resource.errorMessage) {
    return (
      <Notice
        tone="error"
        title={t('wallet.balance')}
        message={resource.errorMessage}
        action={{ label: t('common:retry'), onPress: resource.refresh }}
      />
    );
  }
  return (
    <InverseSurface style={styles.card}>
      <Row isSpread isWrapping>
        <View accessible>
          <Text variant="small" color="secondaryText">
            {t('wallet.balance')}
          </Text>
          <Text variant="display" color="accent">
            {balancePaise === undefined ? '…' : format.money(balancePaise)}
          </Text>
        </View>
        <Button
          variant="secondary"
          icon="add"
          label={t('topUp.title')}
          onPress={() => navigation.navigate('TopUp')}
        />
      </Row>
      <Row>
        <Button
          variant="link"
          label={t('statement.title')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('WalletStatement')}
        />
      </Row>
    </InverseSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.feature,
  },
});
