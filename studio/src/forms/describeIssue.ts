import type { z } from 'zod';

const SLUG_MESSAGE =
  'Use lower-case English letters, digits and hyphens, starting with a letter.';
const FORMAT_MESSAGES: Record<string, string> = {
  slug: SLUG_MESSAGE,
  id: SLUG_MESSAGE,
  reuseKey:
    'Use English letters and digits without spaces, starting with a letter.',
  url: 'Enter an address that starts with https://',
};

/** A zod error map that words a schema's refusal for the person who is typing. */
export const describeIssue: z.core.$ZodErrorMap = issue => {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') {
        return 'Choose at least one.';
      }
      return issue.origin === 'string'
        ? 'Fill this in.'
        : `Enter ${Number(issue.minimum) + (issue.inclusive ? 0 : 1)} or more.`;
    case 'too_big':
      if (issue.origin === 'array') {
        return `The limit is ${issue.maximum}.`;
      }
      return issue.origin === 'string'
        ? `Use at most ${issue.maximum} characters.`
        : `Enter ${issue.maximum} or less.`;
    case 'invalid_type':
      if (issue.expected === 'int') {
        return 'Enter a whole number.';
      }
      return issue.expected === 'number' ? 'Enter a number.' : 'Fill this in.';
    default:
      return issue.input === ''
        ? 'Fill this in.'
        : (FORMAT_MESSAGES[String(issue.path?.at(-1))] ??
            'This value cannot be read.');
  }
};
