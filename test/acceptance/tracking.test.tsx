import { screen } from '@testing-library/react-native';
import {
  press,
  remoteCommands,
  resetServer,
  startApp,
  typeText,
} from './support';
import { openTracker } from './support/openTracker';

const { createApplication } = remoteCommands;

beforeEach(resetServer);

it('finds a service by its name in another language', async () => {
  await startApp({ login: 'citizen' });
  await screen.findByText('Income certificate');
  await typeText('Search services', 'जन्म');
  expect(screen.getByText('Birth certificate')).toBeVisible();
  expect(screen.queryByText('Income certificate')).toBeNull();
});

it('disables Apply for a service that is not offered online', async () => {
  await startApp({ login: 'citizen' });
  await press(/Caste certificate/);
  expect(await screen.findByText('Apply in person')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it('says when there are no applications', async () => {
  await startApp({ login: 'citizen' });
  await press('Applications', 'tab');
  expect(await screen.findByText('No applications yet')).toBeVisible();
});

it('names the child in each of two applications', async () => {
  const applications = [
    await createApplication({ serviceId: 'mh-birth', index: 0 }),
    await createApplication({ serviceId: 'mh-birth', index: 1 }),
  ];
  await startApp({ login: 'citizen' });
  await press('Applications', 'tab');
  for (const { beneficiary } of applications) {
    expect(await screen.findByText(beneficiary.name)).toBeVisible();
  }
});

it('lists under Needs you only what waits for the applicant', async () => {
  const unpaid = await createApplication({ serviceId: 'mh-domicile' });
  const submitted = await createApplication({ serviceId: 'mh-birth' });
  await startApp({ login: 'citizen' });
  await press('Applications', 'tab');
  await screen.findByText(submitted.number);
  await press('Needs you', 'tab');
  expect(await screen.findByText(unpaid.number)).toBeVisible();
  expect(screen.queryByText(submitted.number)).toBeNull();
});

it('takes feedback after a decision and then shows the rating', async () => {
  const { id } = await createApplication({
    serviceId: 'mh-birth',
    until: 'decided',
  });
  await openTracker(id);
  await press('4 stars', 'radio');
  await typeText('Tell us more (optional)', 'Quick and clear.');
  await press('Send feedback');
  expect(await screen.findByText('Your rating')).toBeVisible();
  expect(await remoteCommands.readDocument(`feedback/${id}`)).toMatchObject({
    rating: 4,
    comment: 'Quick and clear.',
  });
});
