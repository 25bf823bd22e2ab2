import { SAMPLE_TENANTS } from '../../../dev/seed/catalogue';
import { createSampleDocumentSource } from '../../../test/support/createSampleDocumentSource';
import {
  listPdfFonts,
  measureTextRightEdge,
  readPdfQrCode,
  readPdfText,
} from '../../../test/support/inspectPdf';
import { createPdfContent } from './createPdfContent';
import { createPdfRenderer } from './pdf/renderPdf';

/** A4 is 595 points wide, and the margin is 22 mm. */
const RIGHT_MARGIN_POINTS = 534;
const renderPdf = createPdfRenderer(`${process.cwd()}/functions/assets`);
const url = 'https://services.example.test/d/sample';

function renderSource(source, qrContent = url) {
  return renderPdf(createPdfContent(source, { url, qrContent }));
}

function renderBirthCertificate(values, language = 'en') {
  return renderSource(createSampleDocumentSource('birth', language, values));
}

test('prints a required amount of 0', async () => {
  const source = createSampleDocumentSource('park', 'en', { children: 0 });
  expect(readPdfText(await renderSource(source))).toContain(
    'Children under 12 0',
  );
});

test('prints a calendar date as it was entered', async () => {
  const pdf = await renderBirthCertificate({ dateOfBirth: '2022-02-01' });
  expect(readPdfText(pdf)).toContain('Date of birth 1 February 2022');
});

test('leaves out the row of an empty field', async () => {
  const pdf = await renderBirthCertificate({ fatherName: undefined });
  expect(readPdfText(pdf)).not.toContain('Father');
});

test('prints Typst and Liquid syntax in a value as text', async () => {
  const childName = '#panic("x") *a* {{ address }}';
  const pdf = await renderBirthCertificate({ childName });
  expect(readPdfText(pdf)).toContain(`certify that ${childName} was born`);
});

test('prints the whole of a name at maxLength that has no space', async () => {
  const childName = 'W'.repeat(100);
  const pdf = await renderBirthCertificate({ childName });
  expect(readPdfText(pdf).match(/W/g)).toHaveLength(2 * childName.length);
});

test.each(['W'.repeat(100), 'W'.repeat(31), 'क्षीरसागर'.repeat(11)])(
  'keeps %s inside the margin',
  async childName => {
    const pdf = await renderBirthCertificate({ childName }, 'mr');
    expect(measureTextRightEdge(pdf)).toBeLessThan(RIGHT_MARGIN_POINTS);
  },
);

test('keeps the conjuncts of क्षीरसागर in the text', async () => {
  const pdf = await renderBirthCertificate({ childName: 'क्षीरसागर' }, 'mr');
  expect(readPdfText(pdf).replaceAll(' ', '')).toContain('क्षीरसागर');
});

test.each([
  ['Bengali', 'লক্ষ্মী'],
  ['Gujarati', 'લક્ષ્મી'],
  ['Gurmukhi', 'ਸਿੰਘ'],
  ['Kannada', 'ಲಕ್ಷ್ಮಿ'],
  ['Malayalam', 'ലക്ഷ്മി'],
  ['Oriya', 'ଲକ୍ଷ୍ମୀ'],
  ['Tamil', 'லட்சுமி'],
  ['Telugu', 'లక్ష్మి'],
  ['Arabic', 'محمد اقبال'],
])('embeds the %s font for the name %s', async (script, childName) => {
  const pdf = await renderBirthCertificate({ childName });
  expect(listPdfFonts(pdf)).toContain(script);
});

test('renders a name that no font covers', async () => {
  const pdf = await renderBirthCertificate({ childName: 'Li 王' });
  expect(readPdfText(pdf)).toContain('certify that Li');
});

test('the longest QR code scans from the page', async () => {
  const qrContent = `https://${'h'.repeat(112)}/v/${'aB3_-'.repeat(97)}`;
  const source = createSampleDocumentSource('birth', 'en');
  expect(readPdfQrCode(await renderSource(source, qrContent))).toBe(qrContent);
});

test('validity counts the day of issue', async () => {
  const pdf = await renderSource(createSampleDocumentSource('income', 'en'));
  expect(readPdfText(pdf)).toContain('14 January 2028');
});

test.each(
  SAMPLE_TENANTS.flatMap(({ tenant, definitions }) =>
    definitions.map(({ service }) => [service.slug, tenant.languages[0]]),
  ),
)('the %s document in %s fits on one page', async (slug, language) => {
  const pdf = await renderSource(createSampleDocumentSource(slug, language));
  expect(readPdfText(pdf).split(url)).toHaveLength(2);
});
