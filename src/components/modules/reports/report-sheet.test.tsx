import { errorResponse } from '@test/fake-api';
import { fillField, pressButton, selectRadio } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { ReportSheet } from './report-sheet';

async function openReport() {
  const app = createTestApp();
  app.api.on('POST', '/reports', () => undefined);
  await app.signIn();
  await app.renderComponent(
    <ReportSheet
      target={{ type: 'message', id: 'message-1', text: 'Send me your code' }}
      onClose={() => undefined}
    />,
  );

  return app;
}

async function sendReport(app) {
  await selectRadio('Scam or fraud');
  await pressButton('Send report');
  await screen.findByText("Thanks. We'll look into it.");

  return app.api.getRequests('POST', '/reports')[0].body;
}

it('requires a reason', async () => {
  await openReport();

  expect(
    await screen.findByRole('button', { name: 'Send report' }),
  ).toBeDisabled();
});

it('sends the text of the message', async () => {
  const app = await openReport();

  expect(await sendReport(app)).toMatchObject({
    targetId: 'message-1',
    reason: 'scam',
    messageText: 'Send me your code',
  });
});

it('withholds the text when the reporter chooses to', async () => {
  const app = await openReport();

  fireEvent(
    await screen.findByLabelText('Send the message text'),
    'valueChange',
    false,
  );

  expect(await sendReport(app)).not.toHaveProperty('messageText');
});

it('keeps the details when the request fails', async () => {
  const app = await openReport();
  app.api.on('POST', '/reports', () => errorResponse(500, 'internal_error'));
  await selectRadio('Spam');
  await fillField('Details (optional)', 'Third time today');

  await pressButton('Send report');

  expect(await screen.findByText(/Something went wrong/)).toBeVisible();
  expect(screen.getByDisplayValue('Third time today')).toBeVisible();
});
