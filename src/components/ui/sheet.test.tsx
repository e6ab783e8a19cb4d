import { createTestApp } from '@test/test-app';
import { pressButton } from '@test/interactions';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ActionSheet } from './action-sheet';
import { Button } from './button';
import { Sheet } from './sheet';
import { SheetPresentationContext } from './sheet-context';

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Audience"
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

it('renders nothing while it is not visible', async () => {
  await createTestApp().renderComponent(
    <Sheet visible={false} title="Audience" onClose={jest.fn()} />,
  );

  expect(screen.queryByText('Audience')).toBeNull();
});

it('closes on the Android back action and consumes it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await createTestApp().renderComponent(<SheetOpener />);
  await pressButton('Open');
  const [, newestListener] = addListener.mock.lastCall;

  await act(async () => expect(newestListener()).toBe(true));

  expect(screen.queryByText('Audience')).toBeNull();
});

it('has a close button when it is presented as a dialog', async () => {
  const onClose = jest.fn();
  await createTestApp().renderComponent(
    <SheetPresentationContext value="dialog">
      <Sheet visible title="Audience" onClose={onClose} />
    </SheetPresentationContext>,
  );

  await pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('closes an action sheet before it runs the action', async () => {
  const calls = [];
  const action = {
    label: 'Copy',
    icon: 'copy',
    onPress: () => calls.push('action'),
  };
  await createTestApp().renderComponent(
    <ActionSheet
      visible
      title="Message"
      actions={[action]}
      onClose={() => calls.push('close')}
    />,
  );

  await pressButton('Copy');

  expect(calls).toEqual(['close', 'action']);
});
