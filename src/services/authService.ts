import {
  ArziError,
  getErrorCode,
  staffClaimsSchema,
  type StaffClaims,
} from '@arzi/domain';
import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
} from 'firebase/auth';
import type { Unsubscribe } from '../device/types';
import { mapErrors } from './serviceErrors';

export interface AuthUser {
  uid: string;
  email: string | null;
  isEmailVerified: boolean;
  mobile: string | null;
}

export function createAuthService(auth: Auth) {
  async function getCurrentUser() {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new ArziError('unauthenticated', 'auth.currentUser is null');
    }
    return auth.currentUser;
  }

  return {
    /** Also reports each token refresh. */
    watchUser(listener: (user: AuthUser | null) => void): Unsubscribe {
      return onIdTokenChanged(auth, user =>
        listener(
          user && {
            uid: user.uid,
            email: user.email,
            isEmailVerified: user.emailVerified,
            mobile: user.phoneNumber,
          },
        ),
      );
    },
    getIdToken: () =>
      mapErrors(async () => (await getCurrentUser()).getIdToken()),
    getClaims: (): Promise<StaffClaims | null> =>
      mapErrors(async () => {
        const { claims } = await (await getCurrentUser()).getIdTokenResult();
        return staffClaimsSchema.safeParse(claims).data ?? null;
      }),
    /** Rejects unless a request sent now would carry a valid token of `uid`. */
    assertSignedInAs: (uid: string) =>
      mapErrors(async () => {
        // The Functions SDK sends no token, instead of failing, when a refresh fails.
        await (await getCurrentUser()).getIdToken();
        if (auth.currentUser?.uid !== uid) {
          throw new ArziError('unauthenticated', `uid ${uid} is signed out`);
        }
      }),
    /** Picks up a verified e-mail address, an added mobile number and new claims. */
    refreshUser: () =>
      mapErrors(async () => {
        const user = await getCurrentUser();
        await user.reload();
        await user.getIdToken(true);
      }),
    signInWithToken: (customToken: string) =>
      mapErrors(() => signInWithCustomToken(auth, customToken)),
    signInWithPassword: (email: string, password: string) =>
      mapErrors(() => signInWithEmailAndPassword(auth, email, password)),
    registerAccount: (email: string, password: string) =>
      mapErrors(() => createUserWithEmailAndPassword(auth, email, password)),
    sendVerificationEmail: () =>
      mapErrors(async () => sendEmailVerification(await getCurrentUser())),
    /** Succeeds for an unknown address too, so that it reveals no account. */
    sendPasswordReset: (email: string) =>
      mapErrors(() => sendPasswordResetEmail(auth, email)).catch(error => {
        if (getErrorCode(error) !== 'credentials-incorrect') {
          throw error;
        }
      }),
    setEmailLanguage(language: string) {
      auth.languageCode = language;
    },
    signOut: () => mapErrors(() => signOut(auth)),
  };
}
