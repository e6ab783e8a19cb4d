import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { act, screen, waitFor } from '@testing-library/react-native';

const UPLOAD = { ref: 'upload', url: '/media/upload' };

async function openVerification({ camera = 'granted', ...overrides } = {}) {
  const app = createTestApp();
  const verification = {
    status: 'none',
    submittedAt: null,
    reason: null,
    resubmissionAllowedAt: null,
    ...overrides,
  };
  app.platform.permissions.setStatus('camera', camera);
  app.platform.media.picker.setSelection([{}]);
  app.api.on('GET', '/me/verification', () => verification);
  app.api.on('POST', '/media', () => UPLOAD);
  app.api.on('POST', '/me/verification', () =>
    Object.assign(verification, { status: 'pending' }),
  );
  await app.signIn();
  await app.render('me');
  await pressButton(/^Verify identity/);

  return { ...app, verification };
}

async function addDocuments() {
  await pressButton('Start');
  await pressButton('Take selfie');
  await pressButton('Continue');
  await pressButton('Add document');
  await pressButton('Choose a PDF');
  await pressButton('Continue');
  await pressButton('Add document');
  await pressButton('Take a photo');
  await pressButton('Continue');
}

describe('with the camera denied', () => {
  it('explains why it is needed and links to Settings', async () => {
    const app = await openVerification({ camera: 'denied' });

    await pressButton('Open Settings');

    expect(screen.getByText(/A live selfie shows/)).toBeVisible();
    await waitFor(() => expect(app.platform.links.settingsOpenCount).toBe(1));
  });

  it('continues when the user returns with it granted', async () => {
    const { platform } = await openVerification({ camera: 'denied' });
    await screen.findByText('We need your camera');

    await act(async () => platform.appState.setForeground(false));
    platform.permissions.setStatus('camera', 'granted');
    await act(async () => platform.appState.setForeground(true));

    expect(await screen.findByText('Take a live selfie')).toBeVisible();
  });

  it('explains it after the prompt is refused', async () => {
    const { platform } = await openVerification({ camera: 'undetermined' });
    platform.permissions.setAnswer('camera', 'denied');

    await pressButton('Start');
    await pressButton('Take selfie');

    expect(await screen.findByText('We need your camera')).toBeVisible();
    expect(platform.media.picker.captures).toEqual([]);
  });
});

it('takes the selfie with the front camera', async () => {
  const { platform } = await openVerification();

  await pressButton('Start');
  await pressButton('Take selfie');

  expect(await screen.findByRole('button', { name: 'Retake' })).toBeVisible();
  expect(platform.media.picker.captures).toEqual([
    { type: 'photo', facing: 'front' },
  ]);
});

it('refuses a PDF above 10 MB', async () => {
  const { platform } = await openVerification();
  await pressButton('Start');
  await pressButton('Take selfie');
  await pressButton('Continue');
  const bytes = new Uint8Array(10 * 1024 * 1024 + 1);
  platform.media.picker.setSelection([{ bytes }]);

  await pressButton('Add document');
  await pressButton('Choose a PDF');

  expect(await screen.findByText(/PDFs can be up to 10 MB/)).toBeVisible();
});

it('leaves no document on the phone after submitting', async () => {
  const { platform } = await openVerification();
  await addDocuments();

  await pressButton('Send for review');

  expect(await screen.findByText('Pending')).toBeVisible();
  expect(await platform.media.stagingStore.listFiles()).toEqual([]);
});

it('uploads only the missing documents on a retry', async () => {
  const { api } = await openVerification();
  const responses = [UPLOAD, errorResponse(500, 'internal_error')];
  api.on('POST', '/media', () => responses.shift() ?? UPLOAD);
  await addDocuments();
  await pressButton('Send for review');

  await pressButton('Retry');

  await screen.findByText('Pending');
  expect(
    api.getRequests('POST', '/media').map(({ query }) => query.purpose),
  ).toEqual([
    'verification_selfie',
    'verification_document',
    'verification_document',
    'verification_document',
  ]);
});

it('asks before discarding a selfie', async () => {
  await openVerification();
  await pressButton('Start');
  await pressButton('Take selfie');
  await screen.findByText('Is your face clear?');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

it('shows an approval as it happens', async () => {
  const app = await openVerification({ status: 'pending' });
  await screen.findByText('Pending');

  app.verification.status = 'verified';
  await act(async () => app.socket.receive('verification:changed', {}));

  expect(await screen.findByText("You're verified")).toBeVisible();
});

describe('after a rejection', () => {
  const rejection = { status: 'rejected', reason: 'The ID is blurry.' };

  it('shows the reason and the time of the next attempt', async () => {
    await openVerification({
      ...rejection,
      resubmissionAllowedAt: '2030-01-16T15:00:00Z',
    });

    expect(await screen.findByText('The ID is blurry.')).toBeVisible();
    expect(screen.getByText(/try again on Jan 16, 2030/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });

  it('starts again once the wait is over', async () => {
    await openVerification(rejection);

    await pressButton('Try again');

    expect(await screen.findByText('Take a live selfie')).toBeVisible();
  });
});
