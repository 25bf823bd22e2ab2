import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  Services: undefined;
  Applications: undefined;
  Tasks: undefined;
  Reports: undefined;
  Alerts: undefined;
  Profile: undefined;
};

export type AccountParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  ChooseInstance: undefined;
  SwitchInstance: undefined;
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { email: string };
  EnterOtp: { mobile: string; purpose: 'sign_in' | 'add_mobile' };
  AddMobile: undefined;
  LoadAccount: undefined;
  SetUpProfile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  NoRole: undefined;
  Outbox: undefined;
};
