import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

import { FriendPicker } from './friend-picker';

const bruno = { user: buildUserSummary(), isClose: false };
const carla = {
  user: buildUserSummary({ id: 'user-carla', displayName: 'Carla Dias' }),
  isClose: false,
};

async function renderPicker(props) {
  const app = createTestApp();
  const onChange = jest.fn();
  app.api.on('GET', '/friends', ({ query }) =>
    query.cursor ? buildPage([carla]) : buildPage([bruno], 'page-2'),
  );
  await app.signIn();
  await app.renderComponent(
    <FriendPicker selectedIds={[]} onChange={onChange} {...props} />,
  );
  return onChange;
}

it('selects a friend from the next page', async () => {
  const onChange = await renderPicker({ selectedIds: ['user-bruno'] });

  fireEvent.press(await screen.findByRole('checkbox', { name: /Carla Dias/ }));

  expect(onChange).toHaveBeenCalledWith(['user-bruno', 'user-carla']);
});

it('removes a preselected friend whose page has not loaded', async () => {
  const onChange = await renderPicker({
    selectedIds: ['user-carla'],
    preselectedUsers: [carla.user],
  });

  await pressButton('Remove Carla Dias');

  expect(onChange).toHaveBeenCalledWith([]);
});

it('refuses a selection above maxCount', async () => {
  const onChange = await renderPicker({
    selectedIds: ['user-carla'],
    maxCount: 1,
  });

  fireEvent.press(await screen.findByRole('checkbox', { name: /Bruno Lima/ }));

  expect(
    await screen.findByText('You can choose only one person.'),
  ).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
