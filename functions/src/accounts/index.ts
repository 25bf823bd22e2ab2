import type { Feature } from '../core/feature';
import { syncContacts } from './contacts';
import { deleteAccount } from './deleteAccount';
import { addMobile, requestOtp, verifyOtp } from './otpCallables';
import { reportCrash } from './reportCrash';

export const accountsFeature: Feature = {
  callables: [
    requestOtp,
    verifyOtp,
    addMobile,
    syncContacts,
    deleteAccount,
    reportCrash,
  ],
};
