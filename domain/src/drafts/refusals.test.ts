import { SAMPLE_FILE_REF } from '../../../test/support/definitionBuilders';
import { applyRefusal, getRefusalErrors } from './refusals';

const EVALUATION = {
  normalizedValues: { employer: 'Mill', proof: SAMPLE_FILE_REF },
  hiddenKeys: ['landAcres'],
};

test("takes over the server's hidden fields and drops their values", () => {
  const refusal = {
    code: 'form-mismatch',
    details: { fieldKeys: ['employer', 'landAcres'] },
  };

  const { hiddenKeys, normalizedValues } = applyRefusal(EVALUATION, refusal);

  expect(hiddenKeys).toEqual(['employer']);
  expect(normalizedValues).toEqual({ proof: SAMPLE_FILE_REF });
});

test('puts a missing file on its field', () => {
  const refusal = {
    code: 'file-missing',
    details: { fileIds: [SAMPLE_FILE_REF.id] },
  };

  expect(getRefusalErrors(EVALUATION, refusal)).toEqual({
    proof: { code: 'invalid-file' },
  });
});
