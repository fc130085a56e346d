// The choices of country, currency and time zone. Hermes has no Intl.DisplayNames, so the names are bundled.
import { getAllTimezones, getCountry } from 'countries-and-timezones';
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { translateCountry } from '../i18n/translateCountry';

function getCountryName(countryCode, language) {
  return translateCountry({ countryCode, countryName: countries[countryCode].name }, language);
}

export function getCountryCurrency(countryCode) {
  return countries[countryCode]?.currency[0] ?? null;
}

export function listCountryOptions(language) {
  const collator = new Intl.Collator(language);
  return Object.keys(countries)
    .map((countryCode) => ({ value: countryCode, label: getCountryName(countryCode, language) }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

/** Lists each country's main currency, which leaves out ISO 4217's funds and metals. */
export function listCurrencyOptions() {
  const codes = new Set(Object.keys(countries).map(getCountryCurrency).filter(Boolean));
  return [...codes].sort().map((currency) => {
    const { name, native } = currencies[currency];
    return { value: currency, label: `${currency} · ${native}`, hint: name === native ? undefined : name };
  });
}

/** Lists every country's IANA zones, starting with `currentTimeZone` and those of `countryCode`. */
export function listTimeZoneOptions(countryCode, currentTimeZone) {
  const countryZones = getCountry(countryCode)?.timezones ?? [];
  // On iOS, Hermes rejects the zones that belong to no country, such as Etc/GMT+5.
  const worldZones = Object.values(getAllTimezones())
    .filter((zone) => zone.countries.length > 0)
    .map((zone) => zone.name);
  const timeZones = new Set([currentTimeZone, ...countryZones, ...worldZones]);
  return [...timeZones].map((timeZone) => ({ value: timeZone, label: timeZone.replaceAll('_', ' ') }));
}
