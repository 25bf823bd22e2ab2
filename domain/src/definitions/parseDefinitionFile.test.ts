import { createDefinition } from '../../../test/support/definitionBuilders';
import { parseDefinitionFile } from './parseDefinitionFile';

it('reads a file with a byte-order mark and CRLF like a clean one', () => {
  const text = JSON.stringify(createDefinition(), null, 2);
  expect(parseDefinitionFile(`\ufeff${text.replace(/\n/g, '\r\n')}`)).toEqual(
    parseDefinitionFile(text),
  );
});

it('refuses text that is not JSON', () => {
  expect(() => parseDefinitionFile('{')).toThrow(
    expect.objectContaining({ code: 'definition-invalid' }),
  );
});

it('names the size limit', () => {
  expect(() =>
    parseDefinitionFile(JSON.stringify('क'.repeat(140_000))),
  ).toThrow('size limit of 384 KiB');
});

it('names the nesting limit', () => {
  expect(() =>
    parseDefinitionFile('['.repeat(50_000) + ']'.repeat(50_000)),
  ).toThrow('nesting limit of 12');
});
