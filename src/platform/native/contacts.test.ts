import { nativeContacts } from './contacts';

jest.mock('expo-contacts', () => ({
  ContactField: {},
  Contact: {
    getAllDetails: async () => [
      { id: '1', fullName: 'Bruno', phones: [{ number: '98765-4321' }, {}] },
      { id: '2', fullName: null },
    ],
  },
}));

it('lists contacts whose name or numbers are missing', async () => {
  expect(await nativeContacts.listContacts()).toEqual([
    { id: '1', name: 'Bruno', phoneNumbers: ['98765-4321'] },
    { id: '2', name: '', phoneNumbers: [] },
  ]);
});
