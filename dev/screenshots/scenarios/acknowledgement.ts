import { createApplyDriver } from '../applyDriver';
import type { Scenario } from '../scenario';

const APPLICANT = {
  name: 'Ramesh Jadhav',
  dob: '1961-07-02',
  gender: 'male',
  mobile: '+919000000002',
} as const;

export const seedApplicationCount = 0;

// A park ticket has one page and needs no file.
export const scenarios: Scenario[] = [
  { name: 'acknowledgement-unpaid', uid: 'citizen2', draft: {} },
  {
    name: 'acknowledgement-walk-in',
    uid: 'mh-operator',
    draft: { mode: 'kiosk', walkIn: APPLICANT } as const,
  },
].map(({ name, uid, draft }) => ({
  name,
  async run(context) {
    const driver = await createApplyDriver(context, 'mh-park', uid);
    const fullName = APPLICANT.name;
    await driver.storeDraft({
      ...draft,
      values: { ...driver.values, fullName },
    });
    await driver.openApp();
    await driver.openDraft();
    await driver.press('common:continue');
    await context.page.getByRole('checkbox').click();
    await driver.press('apply:review.submit');
    await driver.captureOnText('tracking:acknowledgement.title', name);
  },
}));
