import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';
import { screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';

afterEach(() => jest.restoreAllMocks());

it('renders the app again on Retry after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getText = jest.fn(() => {
    throw new Error('Render failed');
  });
  const Subject = () => <Text>{getText()}</Text>;
  await createTestApp().renderComponent(<Subject />);
  getText.mockImplementation(() => 'Recovered');

  await pressButton('Retry');

  expect(await screen.findByText('Recovered')).toBeVisible();
});
