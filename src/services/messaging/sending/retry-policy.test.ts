import { startMessagingScenario } from '@test/messaging/messaging-scenario';

import { getRetryDelayMs } from './retry-policy';

const HOUR_MS = 60 * 60 * 1000;

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the delay up to one minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([1, 2, 3, 6, 7, 2000].map(getRetryDelayMs)).toEqual([
    1000, 2000, 4000, 32_000, 60_000, 60_000,
  ]);
});

describe('a message queued offline', () => {
  let scenario;
  let messageId;

  beforeEach(async () => {
    scenario = await startMessagingScenario({ hasFakeSocket: true });
    scenario.setOnline(false);
    jest.useFakeTimers();
    messageId = scenario.actions.sendText('Oi');
  });

  it('is still sending just before 24 hours', () => {
    jest.advanceTimersByTime(24 * HOUR_MS - 1);

    expect(scenario.getMessages()[0].status).toBe('sending');
  });

  it('fails after 24 hours', async () => {
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

    expect(scenario.getMessages()).toMatchObject([
      { status: 'failed', failure: 'expired' },
    ]);
  });

  it('fails at a start that is more than 24 hours later', async () => {
    jest.setSystemTime(Date.now() + 25 * HOUR_MS);

    await scenario.restartApp();

    expect(scenario.getMessages()[0].failure).toBe('expired');
  });

  it('is sent by a manual retry after it failed', async () => {
    await jest.advanceTimersByTimeAsync(24 * HOUR_MS);
    jest.useRealTimers();
    scenario.setOnline(true);

    scenario.actions.retryMessage(messageId);
    await scenario.waitForQueue();

    expect(scenario.getMessages()[0].status).toBe('sent');
  });
});
