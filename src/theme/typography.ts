import type { Language } from '@arzi/domain';
import { useTranslation } from 'react-i18next';

const FONT_FAMILIES: Record<Language, string> = {
  en: 'NotoSans',
  hi: 'NotoSansDevanagari',
  mr: 'NotoSansDevanagari',
  ta: 'NotoSansTamil',
};

const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 38, weight: 'ExtraBold' },
  title: { fontSize: 22, lineHeight: 32, weight: 'ExtraBold' },
  heading: { fontSize: 18, lineHeight: 26, weight: 'ExtraBold' },
  subheading: { fontSize: 16, lineHeight: 24, weight: 'ExtraBold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'Regular' },
  bodyStrong: { fontSize: 16, lineHeight: 24, weight: 'SemiBold' },
  small: { fontSize: 14, lineHeight: 21, weight: 'Regular' },
  smallStrong: { fontSize: 14, lineHeight: 21, weight: 'SemiBold' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'Regular' },
  captionStrong: { fontSize: 12, lineHeight: 18, weight: 'SemiBold' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** `fontFamily` is the asset's file name (Android) and PostScript name (iOS). */
export function useTypography(variant: TextVariant) {
  const { i18n } = useTranslation();
  const { fontSize, lineHeight, weight } = TEXT_VARIANTS[variant];
  const family = FONT_FAMILIES[i18n.language as Language];
  return { fontSize, lineHeight, fontFamily: `${family}-${weight}` };
}
