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

// Tamil has wide glyphs and long words, which would break mid-word at the usual sizes.
const TAMIL_SIZES: Partial<
  Record<TextVariant, { fontSize: number; lineHeight: number }>
> = {
  display: { fontSize: 22, lineHeight: 32 },
  title: { fontSize: 19, lineHeight: 28 },
  heading: { fontSize: 17, lineHeight: 26 },
};

/** `fontFamily` is the asset's file name (Android) and PostScript name (iOS). */
export function useTypography(variant: TextVariant) {
  const { i18n } = useTranslation();
  const language = i18n.language as Language;
  const { weight, ...size } = TEXT_VARIANTS[variant];
  return {
    ...size,
    ...(language === 'ta' && TAMIL_SIZES[variant]),
    fontFamily: `${FONT_FAMILIES[language]}-${weight}`,
  };
}
