import { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { xoroshiro128plus } from 'pure-rand';

const ABORT_PROBABILITY = 0.03;

/**
 * While started, any Firestore commit in this process may throw just before or just after
 * it takes effect, which aborts its handler between two writes.
 */
export function createFaultInjector(seed) {
  const generator = xoroshiro128plus(seed);
  const drawChance = probability =>
    Math.abs(generator.unsafeNext()) / 2 ** 31 < probability;
  const spies = [];
  let abortCount = 0;

  function abortSometimes() {
    if (drawChance(ABORT_PROBABILITY)) {
      abortCount++;
      throw new Error('Injected abort');
    }
  }

  function intercept(prototype, methodName) {
    const original = prototype[methodName];
    return jest.spyOn(prototype, methodName).mockImplementation(async function (
      ...parameters
    ) {
      abortSometimes();
      const result = await original.apply(this, parameters);
      abortSometimes();
      return result;
    });
  }

  return {
    drawChance,
    getAbortCount: () => abortCount,
    // A document's set, update and create all commit through a WriteBatch.
    start: () =>
      spies.push(
        intercept(WriteBatch.prototype, 'commit'),
        intercept(Firestore.prototype, 'runTransaction'),
      ),
    stop: () => spies.forEach(spy => spy.mockRestore()),
  };
}
