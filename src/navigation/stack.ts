import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountParams } from './params/account';
import type { AlertParams } from './params/alerts';
import type { ApplyParams } from './params/apply';
import type { DocumentParams } from './params/documents';
import type { IdentityParams } from './params/identity';
import type { PaymentParams } from './params/payments';
import type { ReportParams } from './params/reports';
import type { TaskParams } from './params/tasks';
import type { TrackingParams } from './params/tracking';

/** The routes of both variants; each variant registers only its own screens. */
export type StackParams = AccountParams &
  AlertParams &
  ApplyParams &
  DocumentParams &
  IdentityParams &
  PaymentParams &
  ReportParams &
  TaskParams &
  TrackingParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
export type AppNavigation = NativeStackNavigationProp<StackParams>;

export const RootStack = createNativeStackNavigator<StackParams>();
