import {
  createDefinition,
  createField,
} from '../../../test/support/definitionBuilders';
import { listMissingTranslations } from './listMissingTranslations';

it('lists each label, option and template that a language lacks', () => {
  const definition = createDefinition(
    { fields: [createField('source', 'select', { options: ['farming'] })] },
    { name: { en: 'Income', mr: 'उत्पन्न' } },
  );
  expect(listMissingTranslations(definition, ['en', 'mr'])).toEqual([
    { language: 'mr', path: ['content', 'fields', 0, 'label'] },
    {
      language: 'mr',
      path: ['content', 'fields', 0, 'optionLabels', 'farming'],
    },
    { language: 'mr', path: ['content', 'output', 'templates'] },
  ]);
});
