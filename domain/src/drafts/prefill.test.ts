import {
  createField,
  createVersion,
} from '../../../test/support/definitionBuilders';
import { createPrefilledValues } from './prefill';

const APPLICANT = { name: 'Asha', dob: null, gender: null, mobile: null };

function createAnswers(name, valuesByReuseKey) {
  return { application: { beneficiary: { name } }, valuesByReuseKey };
}

test("prefers the applicant's own earlier answer to a newer one about somebody else", () => {
  const version = createVersion({
    fields: [createField('town', 'text', { reuseKey: 'village' })],
  });
  const earlierAnswers = [
    createAnswers('Kamala', { village: 'Paud' }),
    createAnswers('Asha', { village: 'Wagholi' }),
  ];

  expect(createPrefilledValues(version, APPLICANT, earlierAnswers)).toEqual({
    town: 'Wagholi',
  });
});

test('leaves out an earlier answer that the field does not accept', () => {
  const version = createVersion({
    fields: [
      createField('taluka', 'select', {
        reuseKey: 'taluka',
        options: ['haveli'],
      }),
    ],
  });
  const earlierAnswers = [createAnswers('Asha', { taluka: 'madurai' })];

  expect(createPrefilledValues(version, APPLICANT, earlierAnswers)).toEqual({});
});

test('leaves the beneficiary empty when it is usually somebody else', () => {
  const version = createVersion({
    fields: [createField('name', 'text', { reuseKey: 'fullName' })],
    beneficiary: { nameKey: 'name' },
  });

  expect(createPrefilledValues(version, APPLICANT, [])).toEqual({});
});
