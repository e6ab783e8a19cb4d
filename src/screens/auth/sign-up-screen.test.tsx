import { errorResponse } from '@test/fake-api';
import { fillField, pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { act, screen } from '@testing-library/react-native';

const CODE_LABEL = '6-digit code';

const progress = {
  signupId: 'signup-1',
  phone: '+5511987654321',
  email: 'ana@example.com',
  resendAfterSeconds: 60,
};

async function openSignUp(resendAfterSeconds = 60) {
  const app = createTestApp();
  app.api.on('POST', '/auth/signup', () => ({
    ...progress,
    resendAfterSeconds,
  }));
  app.api.on('POST', '/auth/verify-phone', () => progress);
  app.api.on('POST', '/auth/verify-email', () => ({
    userId: app.user.id,
    nonce: 'nonce',
  }));
  await app.render();
  await pressButton('Create account');
  return app;
}

async function submitDetails() {
  await fillField('Username', ' Ana ');
  await fillField('Phone number', '(11) 98765-4321');
  await fillField('Email', 'Ana@Example.com');
  await fillField('Password', 'ciranda2026');
  await pressButton('Continue');
}

async function openPhoneStep(resendAfterSeconds?: number) {
  const app = await openSignUp(resendAfterSeconds);
  await submitDetails();
  await screen.findByText('Check your phone');
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('the details step', () => {
  it('sends normalized details', async () => {
    const app = await openPhoneStep();

    expect(app.api.getRequests('POST', '/auth/signup')[0].body).toEqual({
      username: 'ana',
      phone: '+5511987654321',
      email: 'ana@example.com',
      password: 'ciranda2026',
      locale: 'en',
    });
  });

  it('shows the error of each required field and sends nothing', async () => {
    const app = await openSignUp();

    await pressButton('Continue');

    expect(await screen.findAllByRole('alert')).toHaveLength(4);
    expect(app.api.getRequests('POST', '/auth/signup')).toEqual([]);
  });

  it('shows that the username is taken', async () => {
    const app = await openSignUp();
    app.api.on('POST', '/auth/signup', () =>
      errorResponse(409, 'username_taken'),
    );

    await submitDetails();

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'That username is taken. Try another one.',
    );
  });

  it('keeps the details when the device is offline', async () => {
    const app = await openSignUp();
    act(() => app.platform.network.setOnline(false));

    await submitDetails();

    expect(await screen.findByText(/We couldn't connect/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'Ana@Example.com',
    );
  });

  it('asks before discarding entered details', async () => {
    await openSignUp();
    await fillField('Username', 'ana');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('the code steps', () => {
  it('signs in after both codes', async () => {
    await openPhoneStep();

    await fillField(CODE_LABEL, '481902');
    await screen.findByText('Check your email');
    await fillField(CODE_LABEL, '730215');

    expect(await screen.findByRole('tab', { name: 'Me' })).toBeVisible();
  });

  it('accepts a pasted code with spaces', async () => {
    const app = await openPhoneStep();

    await fillField(CODE_LABEL, ' 481 902 ');
    await screen.findByText('Check your email');

    expect(app.api.getRequests('POST', '/auth/verify-phone')[0].body).toEqual({
      signupId: 'signup-1',
      code: '481902',
    });
  });

  it('does not spend an attempt on an incomplete code', async () => {
    const app = await openPhoneStep();
    await fillField(CODE_LABEL, '481');

    await pressButton('Continue');

    expect(screen.getByText('Enter all 6 digits.')).toBeVisible();
    expect(app.api.getRequests('POST', '/auth/verify-phone')).toEqual([]);
  });

  it('clears a wrong code', async () => {
    const app = await openPhoneStep();
    app.api.on('POST', '/auth/verify-phone', () =>
      errorResponse(422, 'invalid_code'),
    );

    await fillField(CODE_LABEL, '000000');

    expect(await screen.findByText(/That code isn't right/)).toBeVisible();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it('shows the wait time after too many attempts', async () => {
    const app = await openPhoneStep();
    app.api.on('POST', '/auth/verify-phone', () =>
      errorResponse(429, 'too_many_attempts', { retryAfterSeconds: 290 }),
    );

    await fillField(CODE_LABEL, '000000');

    expect(
      await screen.findByText('Too many attempts. Try again in 5 minutes.'),
    ).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('counts time in the background toward the resend timer', async () => {
    await openPhoneStep();
    const minuteLaterMs = Date.now() + 60_000;

    jest.spyOn(Date, 'now').mockReturnValue(minuteLaterMs);

    expect(
      await screen.findByRole('button', { name: 'Send a new code' }),
    ).toBeVisible();
  });

  it('restarts the timer after a resend', async () => {
    const app = await openPhoneStep(0);
    app.api.on('POST', '/auth/resend-code', () => progress);

    await pressButton('Send a new code');

    expect(await screen.findByText(/Send a new code in/)).toBeVisible();
  });

  it('returns to the filled details when the sign-up has expired', async () => {
    const app = await openPhoneStep();
    app.api.on('POST', '/auth/verify-phone', () =>
      errorResponse(410, 'signup_expired'),
    );

    await fillField(CODE_LABEL, '481902');

    expect(await screen.findByLabelText('Username')).toHaveDisplayValue(
      ' Ana ',
    );
  });
});
