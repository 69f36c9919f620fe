import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const LIST_SEPARATOR_PATTERN = /[;,/|]|\bou\b|(?<=\d)\s*(?=\+)/i;

/** Returns the first valid number of a list in international format. The default country is Portugal. */
export function normalizePhoneNumber(text = ''): string | null {
  const phoneNumber = text
    .split(LIST_SEPARATOR_PATTERN)
    .map(entry => parsePhoneNumberFromString(entry, 'PT'))
    .find(candidate => candidate?.isValid());
  // A dialler would append the digits of an extension to the number.
  return (
    phoneNumber?.formatInternational({
      formatExtension: numberText => numberText,
    }) ?? null
  );
}
