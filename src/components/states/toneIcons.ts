import type { Tone } from '../../theme';
import type { IconName } from '../basics/Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  attention: 'alert-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
  neutral: 'information-circle',
};
