import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  BannerScreen,
  Logo,
  MenuGroup,
  MenuRow,
  ScrollBody,
  Stack,
  Tabs,
} from '../../../components';
import { useAppNavigation } from '../../../hooks';
import { SPACING } from '../../../theme';
import { LanguageRow } from '../profile/LanguageRow';
import { StatusBanner } from '../status/StatusBanner';
import { MobileForm } from './MobileForm';
import { PasswordForm } from './PasswordForm';

type Method = 'mobile' | 'email';

interface Props extends PropsWithChildren {
  appName: string;
  title: string;
  initialMethod: Method;
}

/** `children` are extra menu rows. */
export function SignInLayout({
  appName,
  title,
  initialMethod,
  children,
}: Props) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const [method, setMethod] = useState(initialMethod);

  return (
    <BannerScreen
      title={title}
      topContent={<Logo name={appName} />}
      banner={<StatusBanner />}
    >
      <ScrollBody>
        <Stack gap="lg" style={styles.form}>
          <Tabs
            tabs={[
              { key: 'mobile', label: t('signIn.byMobile') },
              { key: 'email', label: t('signIn.byEmail') },
            ]}
            selectedKey={method}
            onSelect={setMethod}
          />
          {method === 'mobile' ? (
            <MobileForm purpose="sign_in" />
          ) : (
            <PasswordForm />
          )}
        </Stack>
        <MenuGroup>
          {children}
          <LanguageRow />
          <MenuRow
            icon="qr-code-outline"
            label={t('signIn.verifyDocument')}
            onPress={() => navigation.navigate('Scan')}
          />
        </MenuGroup>
      </ScrollBody>
    </BannerScreen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, marginBottom: SPACING.md },
});
