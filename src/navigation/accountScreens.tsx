import { OutboxScreen } from '../screens/shared/outbox/OutboxScreen';
import { AddMobileScreen } from '../screens/shared/profile/AddMobileScreen';
import { LoadAccountScreen } from '../screens/shared/profile/LoadAccountScreen';
import { EnterOtpScreen } from '../screens/shared/signIn/EnterOtpScreen';
import { RegisterScreen } from '../screens/shared/signIn/RegisterScreen';
import { ResetPasswordScreen } from '../screens/shared/signIn/ResetPasswordScreen';
import { RootStack } from './stack';

/** The screens that follow `SignIn`. */
export const signInScreens = (
  <>
    <RootStack.Screen name="EnterOtp" component={EnterOtpScreen} />
    <RootStack.Screen name="Register" component={RegisterScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const loadAccountScreen = (
  <RootStack.Screen name="LoadAccount" component={LoadAccountScreen} />
);

/** The signed-in screens of both variants. */
export const accountScreens = (
  <>
    <RootStack.Screen name="AddMobile" component={AddMobileScreen} />
    <RootStack.Screen name="EnterOtp" component={EnterOtpScreen} />
    <RootStack.Screen name="Outbox" component={OutboxScreen} />
  </>
);
