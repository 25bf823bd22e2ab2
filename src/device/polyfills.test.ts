import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

it("keeps the region of the callables despite React Native's URL", async () => {
  // What a phone has before the entry point runs.
  // eslint-disable-next-line @react-native/no-deep-imports
  global.URL = require('react-native/Libraries/Blob/URL').URL;
  require('./polyfills');
  const app = initializeApp({ projectId: 'sample' });

  expect(getFunctions(app, 'asia-south1')).toMatchObject({
    region: 'asia-south1',
    customDomain: null,
  });
  await deleteApp(app);
});
