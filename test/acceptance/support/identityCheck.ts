import { press, typeText } from './actions';

/** Passes the checksum, and matches no record. */
export const WRONG_IDENTITY_NUMBER = '567856785670';

export async function openIdentityCheck() {
  await press('Profile', 'tab');
  await press('Identity number');
}

/** Fills and sends the identity step, consent included. */
export async function submitIdentityNumber(identityNumber) {
  await press(/identity authority/, 'checkbox');
  await typeText('Identity number', identityNumber);
  await press('Check identity');
}
