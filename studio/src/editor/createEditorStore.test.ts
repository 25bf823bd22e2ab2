import { ArziError } from '@arzi/domain';
import { createEditorStore } from './createEditorStore';

beforeAll(() => jest.useFakeTimers());

function createEditor() {
  const saveDefinition = jest.fn(
    async (_definition, revision) => (revision ?? 9) + 1,
  );
  const store = createEditorStore({ name: 'initial' }, 0, saveDefinition);
  const setName = name => store.getState().update(() => ({ name }), ['name']);
  return { store, saveDefinition, setName };
}

it('saves a burst of keystrokes once', async () => {
  const { saveDefinition, setName } = createEditor();
  setName('a');
  setName('ab');

  await jest.runAllTimersAsync();

  expect(saveDefinition.mock.calls).toEqual([[{ name: 'ab' }, 0]]);
});

it('saves a change made during a save with the next revision', async () => {
  const { saveDefinition, setName } = createEditor();
  saveDefinition.mockImplementationOnce(async () => {
    setName('second');
    return 1;
  });
  setName('first');

  await jest.runAllTimersAsync();

  expect(saveDefinition).toHaveBeenLastCalledWith({ name: 'second' }, 1);
});

it('keeps the change when a save fails', async () => {
  const { store, saveDefinition, setName } = createEditor();
  saveDefinition.mockRejectedValueOnce(new ArziError('offline', 'offline'));
  setName('changed');

  await jest.runAllTimersAsync();

  expect(store.getState()).toMatchObject({
    saveStatus: 'failed',
    definition: { name: 'changed' },
  });
});

it('stops saving after a conflict', async () => {
  const { saveDefinition, setName } = createEditor();
  saveDefinition.mockRejectedValueOnce(
    new ArziError('revision-conflict', 'stale'),
  );
  setName('first');
  await jest.runAllTimersAsync();

  setName('second');
  await jest.runAllTimersAsync();

  expect(saveDefinition).toHaveBeenCalledTimes(1);
});

it('overwrites any revision when asked to', async () => {
  const { store, saveDefinition, setName } = createEditor();
  setName('mine');

  await store.getState().overwrite();

  expect(saveDefinition).toHaveBeenCalledWith({ name: 'mine' }, null);
});

it("undoes one input's keystrokes together", () => {
  const { store, setName } = createEditor();
  setName('a');
  setName('ab');

  store.getState().undo();

  expect(store.getState().definition).toEqual({ name: 'initial' });
});
