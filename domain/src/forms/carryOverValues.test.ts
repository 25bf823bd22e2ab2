import {
  SAMPLE_FILE_REF,
  createField,
  createVersion,
} from '../../../test/support/definitionBuilders';
import { carryOverValues } from './carryOverValues';

const version = createVersion({
  fields: [
    createField('income', 'number'),
    createField('proof', 'file'),
    createField('source', 'select', { options: ['salary'] }),
    createField('family', 'repeatingGroup', { fields: [createField('name')] }),
  ],
});

it('keeps the answers and files that still fit, as typed', () => {
  const values = { income: '1,20,000', proof: SAMPLE_FILE_REF };
  expect(carryOverValues(version, values)).toEqual({ values, droppedKeys: [] });
});

it('drops an option that the new version removed', () => {
  expect(carryOverValues(version, { source: 'farming' })).toEqual({
    values: {},
    droppedKeys: ['source'],
  });
});

it('reports a removed field only if it had an answer', () => {
  expect(
    carryOverValues(version, { caste: 'x', religion: '' }).droppedKeys,
  ).toEqual(['caste']);
});

it('keeps the remaining columns of a repeating group', () => {
  expect(
    carryOverValues(version, { family: [{ name: 'Asha', age: 4 }] }),
  ).toEqual({
    values: { family: [{ name: 'Asha' }] },
    droppedKeys: ['family'],
  });
});
