import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});
const WEIGHTS = ['Regular', 'SemiBold', 'ExtraBold'];
const UNICODE_RANGES = {
  NotoSans: 'U+0000-08FF, U+2000-200B, U+200E-20CF',
  NotoSansDevanagari: 'U+0900-097F, U+200C-200D',
  NotoSansTamil: 'U+0B80-0BFF',
};

function createFontFace(
  family: string,
  fileFamily: string,
  weight: string,
  unicodeRange?: string,
) {
  const url = FONT_URLS[`../../src/assets/fonts/${fileFamily}-${weight}.ttf`];
  return new FontFace(`${family}-${weight}`, `url(${url})`, { unicodeRange });
}

/** A phone falls back to system fonts for other scripts; here each family includes them. */
export async function loadFonts(): Promise<void> {
  const faces = [new FontFace('Ionicons', `url(${iconFontUrl})`)];
  for (const weight of WEIGHTS) {
    for (const family of Object.keys(UNICODE_RANGES)) {
      for (const [fileFamily, unicodeRange] of Object.entries(UNICODE_RANGES)) {
        if (fileFamily !== family) {
          faces.push(createFontFace(family, fileFamily, weight, unicodeRange));
        }
      }
      // The face that is added last takes priority.
      faces.push(createFontFace(family, family, weight));
    }
  }
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(faces.map(face => face.load()));
}
