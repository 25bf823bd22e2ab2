import { compileForm, systemClock } from '@arzi/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { TextInput } from 'react-native';
import {
  createField,
  createRule,
  createVersion,
} from '../../../test/support/definitionBuilders';
import { createFakeDevice } from '../../../test/support/device/createFakeDevice';
import { renderComponent } from '../../../test/support/renderComponent';
import { AccountScopeContext, AppCoreContext } from '../../hooks/useAppCore';
import { FormFields } from './FormFields';
import { useDefinitionForm } from './useDefinitionForm';

const REQUIRED = { required: true };
const FAMILY = createField('family', 'repeatingGroup', {
  fields: [createField('name', 'text', REQUIRED)],
});

function renderForm(content, options = {}) {
  const compiledForm = compileForm(createVersion(content));
  const device = createFakeDevice();
  const rendered = { device, form: null, renderedKeys: new Set() };

  function Form() {
    rendered.form = useDefinitionForm({ compiledForm, ...options });
    return compiledForm.fields.map(field => (
      <Profiler
        key={field.key}
        id={field.key}
        onRender={key => rendered.renderedKeys.add(key)}
      >
        <FormFields form={rendered.form} fields={[field]} />
      </Profiler>
    ));
  }

  renderComponent(
    <AppCoreContext value={{ dependencies: { device, clock: systemClock } }}>
      <AccountScopeContext value={{}}>
        <Form />
      </AccountScopeContext>
    </AppCoreContext>,
  );
  return rendered;
}

const typeText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const press = (name, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }));
const getAnswers = form => form.store.getState().evaluation.normalizedValues;

test('a keystroke renders only the fields whose state changed', () => {
  const fields = Array.from({ length: 100 }, (_, index) =>
    createField(`field${index}`),
  );
  const { renderedKeys } = renderForm({
    fields,
    rules: [createRule('require', 'field7', 'field0 != ""')],
  });
  renderedKeys.clear();

  typeText('field0 (optional)', 'a');

  expect([...renderedKeys].sort()).toEqual(['field0', 'field7']);
});

test('shows an error only after the field loses focus', () => {
  renderForm({ fields: [createField('age', 'number', REQUIRED)] });

  typeText('age', 'ten');
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(screen.getByLabelText('age'), 'blur');

  expect(screen.getByText('Use digits only, like 1200')).toBeOnTheScreen();
});

test('clears a visible error as the user types', () => {
  const { form } = renderForm({
    fields: [createField('age', 'number', REQUIRED)],
  });
  act(() => {
    form.validateFields();
  });
  expect(screen.getByText('Enter a number')).toBeOnTheScreen();

  typeText('age', '0');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('focuses the first field with an error', () => {
  const { form } = renderForm({
    fields: ['first', 'second', 'third'].map(key =>
      createField(key, 'text', REQUIRED),
    ),
  });
  typeText('first', 'filled');

  act(() => {
    form.validateFields();
  });

  const { contexts } = TextInput.prototype.focus.mock;
  expect(contexts.at(-1).props['aria-label']).toBe('second');
});

test('leaves a hidden answer out of the data and the fee', () => {
  const { form } = renderForm({
    fields: [
      createField('source', 'select', { options: ['farming', 'salary'] }),
      createField('farmIncome', 'number', REQUIRED),
    ],
    rules: [
      createRule('hide', 'farmIncome', 'source != "farming"'),
      createRule('fee', '5.10', 'farmIncome > 0'),
    ],
  });
  press('farming', 'radio');
  typeText('farmIncome', '500');
  expect(form.store.getState().evaluation.feePaise).toBe(510);

  press('salary', 'radio');

  expect(getAnswers(form)).toEqual({ source: 'salary' });
  expect(form.store.getState().evaluation.feePaise).toBe(0);
});

test('shows a picked date day first', () => {
  const { device } = renderForm({
    fields: [createField('dob', 'date', REQUIRED)],
  });
  device.controls.queueDate('2022-02-01');

  press('Open calendar: dob');

  expect(screen.getByLabelText('dob')).toHaveDisplayValue('01/02/2022');
});

test('keeps the joiner in a name', () => {
  const { form } = renderForm({
    fields: [createField('name', 'text', REQUIRED)],
  });

  typeText('name', 'सुर्\u200dया');

  expect(getAnswers(form)).toEqual({ name: 'सुर्\u200dया' });
});

test('keeps the later rows when a row is removed', () => {
  const { form } = renderForm(
    { fields: [FAMILY] },
    { defaultValues: { family: [{ name: 'Aarav' }, { name: 'Meera' }] } },
  );

  press('Remove entry 1');

  expect(screen.getByLabelText('name')).toHaveDisplayValue('Meera');
  expect(getAnswers(form)).toEqual({ family: [{ name: 'Meera' }] });
});

test("shows an error on an added row's empty field", () => {
  const { form } = renderForm({ fields: [FAMILY] });
  press('Add: family');

  act(() => {
    form.validateFields();
  });

  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
});

test('reports no change for merely showing the fields', () => {
  const onChange = jest.fn();

  renderForm({ fields: [createField('note'), FAMILY] }, { onChange });

  expect(onChange).not.toHaveBeenCalled();
});
