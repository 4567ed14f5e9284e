import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { announceChanges } from '@/services/live/changeListeners';
import { readEventStream } from '@/services/live/readEventStream';
import { startLiveUpdates } from '@/services/live/startLiveUpdates';
import { refreshSession } from '@/services/session/sessionActions';
import { setOnline } from '@/stores/useConnectionStore';

jest.mock('@/services/api/serverUrl', () => ({ getServerUrl: () => 'http://localhost' }));
jest.mock('@/services/live/changeListeners', () => ({
  announceChanges: jest.fn(),
  subscribeToTopics: () => () => {},
}));
jest.mock('@/services/live/readEventStream', () => ({ readEventStream: jest.fn() }));
jest.mock('@/services/session/sessionActions', () => ({ refreshSession: jest.fn() }));
jest.useFakeTimers();

const LATENCY_MS = 50;
let stopLiveUpdates;

function simulateReply(isOnline) {
  setTimeout(() => setOnline(isOnline), LATENCY_MS);
}

function simulateOpenStream(_token, controller, onChanges) {
  setTimeout(() => onChanges([]), LATENCY_MS);
  return new Promise((resolve) => controller.signal.addEventListener('abort', resolve));
}

beforeEach(() => {
  setOnline(true);
  announceChanges.mockReset();
  readEventStream.mockReset().mockImplementation(simulateOpenStream);
  refreshSession.mockReset().mockImplementation(async () => simulateReply(true));
});

afterEach(() => {
  stopLiveUpdates();
  jest.clearAllTimers();
});

test('one unreachable endpoint does not make the app refetch without back-off', async () => {
  announceChanges.mockImplementation(() => simulateReply(false));
  stopLiveUpdates = startLiveUpdates('token');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(announceChanges.mock.calls.length).toBeLessThan(20);
});

test('the stream opens as soon as a request succeeds after an outage', async () => {
  readEventStream.mockRejectedValue(new Error('Network error'));
  refreshSession.mockImplementation(async () => setOnline(false));
  stopLiveUpdates = startLiveUpdates('token');
  await jest.advanceTimersByTimeAsync(60_000);

  readEventStream.mockImplementation(simulateOpenStream);
  setOnline(true);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  expect(announceChanges).toHaveBeenCalledTimes(1);
});
