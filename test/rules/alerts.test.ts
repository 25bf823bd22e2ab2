import { createInboxQuery, getSubscriptionPath } from '@arzi/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createSubscription } from '../support/alerts';
import { createRulesEnvironment } from '../support/createRulesEnvironment';

const NOTIFICATION_PATH = 'users/owner/notifications/alert1';
const notification = {
  title: 'Reply needed',
  read: false,
  acknowledged: false,
};
const serviceSubscription = createSubscription('owner', 'service', 'mh-birth', [
  'push',
]);

let rules;
beforeAll(async () => {
  rules = await createRulesEnvironment();
});
beforeEach(() => rules.store({ [NOTIFICATION_PATH]: notification }));
afterAll(() => rules.stop());

const writeSubscription = (firestore, subscription) =>
  firestore
    .doc(getSubscriptionPath(subscription.uid, subscription))
    .set(subscription);

describe('notifications', () => {
  test('are listed only by their owner', async () => {
    const { collection } = createInboxQuery('owner', 'citizen');

    expect(
      await rules.listAllowedActors(firestore =>
        firestore.collection(collection).get(),
      ),
    ).toEqual(['owner']);
  });

  test.each(['read', 'acknowledged'])(
    'have %s set only by their owner',
    async flag => {
      expect(
        await rules.listAllowedActors(firestore =>
          firestore.doc(NOTIFICATION_PATH).update({ [flag]: true }),
        ),
      ).toEqual(['owner']);
    },
  );

  test.each([
    { title: 'Approved' },
    { deliveries: { sms: 'pending' } },
    { isPushOffered: true },
    { read: 'yes' },
  ])("refuse the owner's change %j", async changes => {
    await assertFails(
      rules.clients.owner.doc(NOTIFICATION_PATH).update(changes),
    );
  });

  test('are created by no client', async () => {
    expect(
      await rules.listAllowedActors(firestore =>
        firestore.doc(`${NOTIFICATION_PATH}-new`).set(notification),
      ),
    ).toEqual([]);
  });
});

describe('subscriptions', () => {
  test('are written only by their owner', async () => {
    expect(
      await rules.listAllowedActors(firestore =>
        writeSubscription(firestore, serviceSubscription),
      ),
    ).toEqual(['owner']);
  });

  test('are listed only by their owner', async () => {
    expect(
      await rules.listAllowedActors(firestore =>
        firestore.collection('users/owner/subscriptions').get(),
      ),
    ).toEqual(['owner']);
  });

  test("can follow the owner's application", async () => {
    await assertSucceeds(
      writeSubscription(
        rules.clients.owner,
        createSubscription('owner', 'application', 'sample', []),
      ),
    );
  });

  test("cannot follow another person's application", async () => {
    await assertFails(
      writeSubscription(
        rules.clients.stranger,
        createSubscription('stranger', 'application', 'sample', ['sms']),
      ),
    );
  });

  test.each([
    { uid: 'stranger' },
    { channels: ['fax'] },
    { channels: ['sms', 'sms', 'sms', 'sms'] },
    { formatVersion: 2 },
    { targetName: 7 },
    { mobile: '+919000000009' },
    { targetId: 'mh-death' },
  ])('refuse %j', async changes => {
    await assertFails(
      rules.clients.owner
        .doc(getSubscriptionPath('owner', serviceSubscription))
        .set({ ...serviceSubscription, ...changes }),
    );
  });
});
