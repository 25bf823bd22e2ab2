import { describeError } from './crashReporter';

it("leaves out an error's message, even where it looks like a frame", () => {
  const description = describeError(
    new Error('Asha Kulkarni lives\nat 12 Market Road'),
  );
  expect(JSON.stringify(description)).not.toMatch(/Asha|Market/);
});

it("keeps an error's type and frames", () => {
  const { errorName, stackFrames } = describeError(new TypeError('failed'));
  expect(errorName).toBe('TypeError');
  expect(stackFrames[0]).toContain('crashReporter.test');
});
