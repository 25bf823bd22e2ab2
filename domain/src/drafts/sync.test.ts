import { chooseSyncOperation } from './sync';

const EDITED = { draft: {}, isDirty: true, baseRevision: 1, writerId: 'here' };
const DELETED = { ...EDITED, draft: null };
const UNCHANGED = { revision: 1, writerId: 'elsewhere' };
const CHANGED = { revision: 2, writerId: 'elsewhere' };

test.each([
  ['pulls a draft that this phone lacks', undefined, CHANGED, 'pull'],
  ['pulls over a clean copy', { ...EDITED, isDirty: false }, CHANGED, 'pull'],
  ['pushes an edit of the current revision', EDITED, UNCHANGED, 'push'],
  ['pushes an edit after a remote deletion', EDITED, null, 'push'],
  [
    'pushes after a write whose response was lost',
    EDITED,
    { revision: 2, writerId: 'here' },
    'push',
  ],
  ['pushes a deletion of the current revision', DELETED, UNCHANGED, 'push'],
  ['pulls a remote edit over a local deletion', DELETED, CHANGED, 'pull'],
  ['reports edits on both sides as a conflict', EDITED, CHANGED, 'conflict'],
])('%s', (_title, record, remoteDraft, expected) => {
  expect(chooseSyncOperation(record, remoteDraft)).toBe(expected);
});
