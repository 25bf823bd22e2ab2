import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuGroup,
  MenuRow,
  ProfileHeader,
  Screen,
  Text,
} from '../../../components';
import {
  useAppNavigation,
  useDevice,
  useOutboxItems,
  useSession,
} from '../../../hooks';
import { formatMobile } from '../signIn/formatMobile';
import { StatusBanner } from '../status/StatusBanner';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { VerifyEmailNotice } from './VerifyEmailNotice';

interface Props extends PropsWithChildren {
  name: string;
  badge?: ReactNode;
  settingsRow?: ReactNode;
  accountRow?: ReactNode;
}

/** The Profile tab of both variants. `children` are the variant's own groups. */
export function ProfileLayout({
  name,
  badge,
  settingsRow,
  accountRow,
  children,
}: Props) {
  const { t } = useTranslation(['account', 'common', 'outbox']);
  const navigation = useAppNavigation();
  const { account, profile } = useSession();
  const { version, buildNumber } = useDevice().appInfo;
  const unsentCount = useOutboxItems().length;
  const mobile = profile?.mobile ?? account.mobile;
  const contacts = [mobile && formatMobile(mobile), account.email].filter(
    contact => contact !== null,
  );

  return (
    <Screen
      title={t('common:tabs.profile')}
      isTabRoot
      background="muted"
      banner={<StatusBanner />}
    >
      <ProfileHeader name={name} details={contacts}>
        {badge}
      </ProfileHeader>
      <VerifyEmailNotice />
      {children}
      <MenuGroup title={t('profile.settings')}>
        <LanguageRow />
        {settingsRow}
        {mobile === null && (
          <MenuRow
            icon="call-outline"
            label={t('addMobile.title')}
            onPress={() => navigation.navigate('AddMobile')}
          />
        )}
        <MenuRow
          icon="paper-plane-outline"
          label={t('outbox:title')}
          value={unsentCount > 0 ? String(unsentCount) : undefined}
          onPress={() => navigation.navigate('Outbox')}
        />
      </MenuGroup>
      <MenuGroup>
        <SignOutRow />
        {accountRow}
      </MenuGroup>
      <Text variant="caption" color="secondaryText" isCentered>
        {t('profile.version', { version, buildNumber })}
      </Text>
    </Screen>
  );
}
