export const amount = {
  label: 'Amount',
  required: 'Enter an amount.',
  malformed: 'Enter the amount in numbers, like {{example}}.',
  too_many_decimals: 'Use at most two decimal places, like {{example}}.',
  tooSmall: 'Enter at least {{amount}}.',
  tooLarge: 'Enter at most {{amount}}.',
};
