import {
  openSection,
  pressButton,
  waitForSave,
} from '../../dev/studio/openStudio';
import {
  createDraft,
  exportDefinition,
  getInput,
  getPreview,
  setUpStudio,
} from './studioSupport';

const openPage = setUpStudio();
let page;

beforeAll(async () => {
  page = await openPage('mh-designer');
});

test('a problem links to the setting that has it', async () => {
  await createDraft(page, 'Faulty rule');
  await openSection(page, 'Rules');
  await pressButton(page, 'Add rule');
  await getInput(page, 'Field').selectOption('Full name');
  await getInput(page, 'Condition').fill('age > 60');
  await openSection(page, 'Publish');

  await page
    .getByRole('link', {
      name: 'Rules › Rule 1 › Condition Unknown field "age"',
    })
    .press('Enter');

  expect(await page.locator('textarea:focus').inputValue()).toBe('age > 60');
});

test('an invalid draft is kept across a reload', async () => {
  await createDraft(page, 'Unfinished');
  await getInput(page, 'Web address').fill('Not A Slug');
  await waitForSave(page);

  await page.reload();

  expect(await getInput(page, 'Web address').inputValue()).toBe('Not A Slug');
});

test("a second tab does not overwrite the first tab's changes", async () => {
  await createDraft(page, 'Two tabs');
  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await waitForSave(secondTab);
  await getInput(page, 'Name').fill('First tab');
  await waitForSave(page);

  await getInput(secondTab, 'Name').fill('Second tab');
  await pressButton(secondTab, 'Load the other changes');
  await secondTab.getByRole('heading', { name: 'First tab' }).waitFor();

  expect(await getInput(secondTab, 'Name').inputValue()).toBe('First tab');
  await secondTab.close();
});

test('a field is added and reordered by keyboard alone', async () => {
  await createDraft(page, 'Keyboard');
  await page.getByRole('link', { name: 'Form' }).press('Enter');
  await page.getByRole('button', { name: 'Add field' }).press('Enter');
  await page.keyboard.type('Village');

  for (const key of ['Shift+Tab', 'Shift+Tab', 'Shift+Tab', 'Enter']) {
    await page.keyboard.press(key);
  }

  expect(await page.locator(':focus').getAttribute('aria-label')).toBe(
    'Move Village up',
  );
  expect(
    (await exportDefinition(page)).content.fields.map(field => field.key),
  ).toEqual(['village', 'fullName']);
});

test('a list option takes its value from its label and is translated in the table', async () => {
  await createDraft(page, 'Options');
  await openSection(page, 'Form');
  await pressButton(page, 'Add field');
  await page.keyboard.type('Crop');
  await page.keyboard.press('Tab');
  await getInput(page, 'Type').selectOption('Choice from a list');
  await pressButton(page, 'Add option');
  await page.keyboard.type('Sugar cane');
  await openSection(page, 'Translations');

  await getInput(page, 'Sugar cane in Marathi').fill('ऊस');

  expect((await exportDefinition(page)).content.fields[1]).toMatchObject({
    options: ['sugarCane'],
    optionLabels: { sugarCane: { en: 'Sugar cane', mr: 'ऊस' } },
  });
});

test('Undo brings back a removed field', async () => {
  await createDraft(page, 'Undo');
  await openSection(page, 'Form');
  await pressButton(page, 'Remove Full name');
  await getPreview(page).getByText('Fields appear here').waitFor();

  await pressButton(page, 'Undo');

  expect(await getInput(getPreview(page), 'Full name').isEditable()).toBe(true);
});
