import {
  createField,
  createVersion,
} from '../../../test/support/definitionBuilders';
import { renderOutputTemplate } from './renderOutputTemplate';

function renderTemplate(outputTemplate, context = {}, language = 'en') {
  const version = createVersion({
    fields: [createField('note')],
    outputTemplate,
    output: { templates: { mr: 'नाव: {{ beneficiary.name }}' } },
  });
  return renderOutputTemplate(version, language, {
    beneficiary: { name: 'Asha' },
    ...context,
  });
}

it('uses the template of the language', () => {
  expect(renderTemplate('Name', {}, 'mr')).toBe('नाव: Asha');
});

it('falls back to outputTemplate', () => {
  expect(renderTemplate('Name: {{ beneficiary.name }}', {}, 'hi')).toBe(
    'Name: Asha',
  );
});

it('treats an unanswered field as false', () => {
  expect(renderTemplate('A{% if note %} B{% endif %}')).toBe('A');
});

it('keeps markup in a value as text', () => {
  const note = '{{ 1 | plus: 1 }} <b>';
  expect(renderTemplate('{{ note }}', { note })).toBe(note);
});

it('separates paragraphs with one blank line', () => {
  expect(renderTemplate('A\r\n \r\n\r\nB\r\n')).toBe('A\n\nB');
});

it('does not include files', () => {
  expect(() => renderTemplate('{% include "package.json" %}')).toThrow(
    'ENOENT',
  );
});

it('stops at the memory limit', () => {
  expect(() =>
    renderTemplate('{% for i in (1..9000000) %}x{% endfor %}'),
  ).toThrow('memory alloc limit exceeded');
});
