import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const DEFAULT_COUNTRY = 'BR';
const BRAZIL_MOBILE_PATTERN = /^\+55(\d{2})(\d{5})(\d{4})$/;

/** Invisible direction marks, which surround a number copied from a contacts app. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/** Returns `text` in E.164, or null if it is not a valid number. The default country is Brazil. */
export function normalizePhoneNumber(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    text.replace(FORMAT_CHARACTERS, '').trim(),
    { defaultCountry: DEFAULT_COUNTRY, extract: false },
  );

  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: "+55 11 98765-4321". */
export function formatPhoneNumber(e164Number: string): string {
  if (BRAZIL_MOBILE_PATTERN.test(e164Number)) {
    return e164Number.replace(BRAZIL_MOBILE_PATTERN, '+55 $1 $2-$3');
  }

  return (
    parsePhoneNumberFromString(e164Number)?.formatInternational() ?? e164Number
  );
}
