import { createPartBuffer } from './createPartBuffer';

async function collectParts(lines) {
  const parts = [];
  const buffer = createPartBuffer(4000, async entries => {
    parts.push(entries['rows.csv'].toString());
  });
  for (const line of lines) {
    await buffer.append('rows.csv', line, 'header\n');
  }
  await buffer.flush();
  return parts;
}

test('content that fits shares a part and its header', async () => {
  expect(await collectParts(['a\n', 'b\n'])).toEqual(['header\na\nb\n']);
});

test('content that would exceed the limit starts a new part with the header', async () => {
  const lines = ['a'.repeat(2000), 'b'.repeat(2000)];

  expect(await collectParts(lines)).toEqual(
    lines.map(line => `header\n${line}`),
  );
});

test('no content gives no part', async () => {
  expect(await collectParts([])).toEqual([]);
});
