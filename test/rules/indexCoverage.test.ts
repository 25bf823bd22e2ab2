import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith('.ts'))
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'));
}

test('every query of the domain is called by an index test', () => {
  const queryNames = readSources('domain/src')
    .join('\n')
    .match(/(?<=export (?:function|const) )create\w+Query\b/g);
  const indexTests = readSources('test/rules')
    .filter(source => /\bexpectIndexed\(/.test(source))
    .join('\n');

  expect(queryNames.filter(name => !indexTests.includes(`${name}(`))).toEqual(
    [],
  );
});
