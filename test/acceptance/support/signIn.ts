import { screen } from '@testing-library/react-native';
import { remoteCommands } from '../../../dev/commands/remoteCommands';
import { createI18n } from '../../../src/i18n';
import { press, typeText } from './actions';

export async function requestOtp(mobile, language = 'en') {
  const { t } = createI18n(language);
  await typeText(t('account:mobile.label'), mobile);
  await press(t('account:mobile.sendCode'));
}

/** Waits for the code screen, then types the code from the latest SMS to `mobile`. */
export async function enterOtp(mobile, language = 'en') {
  const label = createI18n(language).t('account:otp.label');
  await screen.findByLabelText(label);
  const messages = await remoteCommands.listMessages({ recipient: mobile });
  await typeText(label, messages.at(-1).text.match(/\d{6}/)[0]);
}
