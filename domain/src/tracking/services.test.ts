import { createServiceSearchIndex, searchServices } from './services';

const searchIndex = createServiceSearchIndex(
  [
    {
      id: 'ration',
      departmentId: 'revenue',
      name: { en: 'Ration card' },
      description: { en: 'For families below an income limit' },
    },
    {
      id: 'income',
      departmentId: 'revenue',
      name: { en: 'Income certificate', mr: 'उत्पन्नाचा दाखला' },
    },
    {
      id: 'land',
      departmentId: 'land',
      name: { en: '7/12 extract', mr: 'सातबार्\u200dयाचा उतारा' },
    },
  ],
  new Map([['revenue', { name: { en: 'Revenue', ta: 'வருவாய்' } }]]),
);

it.each([
  ['any language of the service', 'दाखला', ['income']],
  ['words in any order and case', ' CERT  inc', ['income']],
  ["the department's name", 'வருவாய்', ['ration', 'income']],
  ['digits of another script', '७/१२', ['land']],
  ['a name typed without its joiner', 'सातबार्या', ['land']],
  ['a name before a description', 'income', ['income', 'ration']],
  ['every service for blank text', '  ', ['ration', 'income', 'land']],
  ['nothing when one word is absent', 'income passport', []],
])('matches %s', (_title, searchText, expectedIds) => {
  const services = searchServices(searchIndex, searchText);
  expect(services.map(service => service.id)).toEqual(expectedIds);
});
