import { getCountryCallingCode, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';

/**
 * A typed number in E.164, or null if it cannot be texted. An extension means a switchboard. Other calling codes are
 * left out, since customers type these numbers and the hauler pays for each text.
 */
export function smsNumberOf(typed: string, country: string): string | null {
  if (!isSupportedCountry(country)) return null;
  const phone = parsePhoneNumberFromString(typed, country);
  const local = phone?.countryCallingCode === getCountryCallingCode(country);
  return phone?.isValid() && local && !phone.ext ? phone.number : null;
}
