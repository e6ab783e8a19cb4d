import { signInSchema, signUpSchema } from './account';

const validDetails = {
  displayName: 'Ana Souza',
  username: 'ana.souza',
  phone: '+5511987654321',
  email: 'ana@example.com',
  password: 'ciranda2026',
};

describe('signUpSchema', () => {
  it.each([
    ['username', ' Ana.Souza ', 'ana.souza'],
    ['username', '@ana', 'ana'],
    ['email', ' Ana@Example.COM ', 'ana@example.com'],
    ['phone', '(11) 98765-4321', '+5511987654321'],
    ['password', ' senha 123 ', ' senha 123 '],
  ])('casts %s %j to %j', (field, text, expectedValue) => {
    const details = signUpSchema.validateSync({
      ...validDetails,
      [field]: text,
    });

    expect(details[field]).toBe(expectedValue);
  });

  it.each([
    ['username', 'an', 'Use 3 to 30 characters.'],
    ['username', 'a'.repeat(31), 'Use 3 to 30 characters.'],
    ['username', 'joão', 'Use only letters without accents, digits, _ and .'],
    ['phone', '98765-4321', 'Enter a phone number with its area code.'],
    ['email', 'ana@example', 'Enter an email like you@example.com.'],
    ['password', 'abc1234', 'Use at least 8 characters.'],
    ['password', '12345678', 'Add at least one letter.'],
    ['password', 'abcdefgh', 'Add at least one digit.'],
    ['displayName', 'a'.repeat(51), 'Use at most 50 characters.'],
  ])('rejects %s %j', (field, text, expectedMessage) => {
    expect(() =>
      signUpSchema.validateSync({ ...validDetails, [field]: text }),
    ).toThrow(expectedMessage);
  });
});

describe('signInSchema', () => {
  it.each([
    [' Ana@Example.com ', 'ana@example.com'],
    ['011 98765-4321', '+5511987654321'],
  ])('casts identifier %j to %j', (identifier, expectedIdentifier) => {
    const values = signInSchema.validateSync({ identifier, password: 'x' });

    expect(values.identifier).toBe(expectedIdentifier);
  });

  it('rejects a username as the identifier', () => {
    expect(() =>
      signInSchema.validateSync({ identifier: 'ana.souza', password: 'x' }),
    ).toThrow('Enter your email, or your phone number with its area code.');
  });
});
