import { ArziError, defineContract } from '@arzi/domain';
import { z } from 'zod';
import { createFakeDevice } from '../../../test/support/device/createFakeDevice';
import { createConnectivityStore } from '../connectivityStore';
import { createScopedStorage } from '../scopedStorage';
import { createOutbox } from './createOutbox';

const contract = defineContract({
  name: 'echo',
  request: z.string(),
  response: z.string(),
});
const OFFLINE = new ArziError('offline', 'fetch failed');
const CONFLICT = new ArziError(
  'revision-conflict',
  'expectedRevision is stale',
);

let device,
  connectivity,
  callByName,
  uploadFile,
  onCompleted,
  outbox,
  stopOutbox;
let isCallerVisible;

function startOutbox() {
  outbox = createOutbox({
    storage: createScopedStorage(device.storage, 'account'),
    clock: { now: () => new Date() },
    createId: device.createId,
    connectivity,
    callByName,
    uploadFile,
    onCompleted,
    onError: jest.fn(),
  });
  stopOutbox = outbox.startSending();
}

function restartOutbox() {
  stopOutbox();
  startOutbox();
}

function send(request, groupKey = request, files = []) {
  const itemOptions = { label: request, groupKey, files };
  return outbox.send(contract, request, itemOptions, () => isCallerVisible);
}

async function setOnline(isOnline) {
  connectivity.setState({ isOnline });
  await jest.advanceTimersByTimeAsync(0);
}

const listRequests = () => callByName.mock.calls.map(([, request]) => request);
const listItems = () => outbox.store.getState().items;

beforeEach(() => {
  jest.useFakeTimers();
  isCallerVisible = true;
  device = createFakeDevice();
  connectivity = createConnectivityStore();
  callByName = jest.fn(async (_name, request) => `${request} done`);
  uploadFile = jest.fn(async () => {});
  onCompleted = jest.fn(async () => {});
  startOutbox();
});
afterEach(() => {
  stopOutbox();
  jest.useRealTimers();
});

describe('online', () => {
  it('resolves with the response', async () => {
    expect(await send('a')).toEqual({ status: 'sent', response: 'a done' });
  });

  it('gives a refusal to the waiting caller instead of keeping it', async () => {
    callByName.mockRejectedValueOnce(CONFLICT);
    await expect(send('a')).rejects.toBe(CONFLICT);
    expect(listItems()).toEqual([]);
  });

  it('keeps a refusal that arrives after the caller has left its screen', async () => {
    isCallerVisible = false;
    callByName.mockRejectedValueOnce(CONFLICT);
    await expect(send('a')).rejects.toBe(CONFLICT);
    expect(listItems()).toMatchObject([{ status: 'refused' }]);
  });

  it('does not make a caller wait behind an item that has failed', async () => {
    callByName.mockRejectedValueOnce(OFFLINE);
    await send('a');
    callByName.mockReturnValue(new Promise(() => {}));
    expect(await send('b')).toEqual({ status: 'queued' });
  });

  it('does not call for an item that is discarded during its upload', async () => {
    uploadFile.mockImplementation(() => outbox.discardItem(listItems()[0]));
    await send('a', 'a', [{ id: 'first' }]);
    expect(listRequests()).toEqual([]);
  });

  it('doubles the delay between retries', async () => {
    callByName.mockRejectedValue(OFFLINE);
    await send('a');
    await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);
    expect(callByName).toHaveBeenCalledTimes(3);
  });

  it('keeps an item however often it fails', async () => {
    callByName.mockRejectedValue(OFFLINE);
    await send('a');
    await jest.advanceTimersByTimeAsync(60 * 60_000);
    expect(listItems()).toMatchObject([{ request: 'a', status: 'pending' }]);
  });

  it('resumes at the file whose upload failed', async () => {
    uploadFile.mockResolvedValueOnce().mockRejectedValueOnce(OFFLINE);
    await send('a', 'a', [{ id: 'first' }, { id: 'second' }]);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(uploadFile.mock.calls.map(([file]) => file.id)).toEqual([
      'first',
      'second',
      'second',
    ]);
  });

  it('does not call before the files are uploaded', async () => {
    uploadFile.mockRejectedValue(OFFLINE);
    await send('a', 'a', [{ id: 'first' }]);
    expect(listRequests()).toEqual([]);
  });
});

describe('offline', () => {
  beforeEach(() => setOnline(false));

  it('reports that the item is queued', async () => {
    expect(await send('a')).toEqual({ status: 'queued' });
  });

  it('sends in order across a restart', async () => {
    await send('a');
    await send('b');
    restartOutbox();
    await send('c');
    await setOnline(true);
    expect(listRequests()).toEqual(['a', 'b', 'c']);
  });

  it('reports a completion in the background', async () => {
    await send('a');
    await setOnline(true);
    expect(onCompleted).toHaveBeenCalledWith(
      expect.objectContaining({ request: 'a' }),
      'a done',
    );
  });

  it('sends nothing after it is stopped', async () => {
    await send('a');
    stopOutbox();
    await setOnline(true);
    expect(listRequests()).toEqual([]);
  });

  it('never sends a deferred item', async () => {
    await outbox.defer(contract, 'pay', { label: 'pay', groupKey: 'pay' });
    await setOnline(true);
    expect(listRequests()).toEqual([]);
  });
});

describe('after a refusal in the background', () => {
  beforeEach(async () => {
    await setOnline(false);
    await send('refused', 'first');
    await send('blocked', 'first');
    await send('unrelated', 'second');
    callByName.mockRejectedValueOnce(CONFLICT);
    await setOnline(true);
  });

  it('keeps the item and its reason across a restart', async () => {
    restartOutbox();
    await jest.advanceTimersByTimeAsync(0);
    expect(listItems()[0]).toMatchObject({
      status: 'refused',
      refusal: { code: 'revision-conflict' },
    });
  });

  it('blocks only the same group', () => {
    expect(listRequests()).toEqual(['refused', 'unrelated']);
  });

  it('sends the rest of the group once the item is discarded', async () => {
    await outbox.discardItem(listItems()[0]);
    await jest.advanceTimersByTimeAsync(0);
    expect(listRequests().at(-1)).toBe('blocked');
  });

  it("sends a corrected request at the refused item's position", async () => {
    await send('corrected', 'first');
    await jest.advanceTimersByTimeAsync(0);
    expect(listRequests().slice(2)).toEqual(['corrected', 'blocked']);
  });
});
