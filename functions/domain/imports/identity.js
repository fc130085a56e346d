// Decides whether two records are one person. A person is `{ name, phone, email }`.
import { getDuplicateKeys } from '../customers/search.js';
import { normalizeSearchText } from '../searchText.js';

// Word order is ignored, because exports write both "Lund Zoë" and "Zoë Lund".
function getNameKey(name) {
  return getDuplicateKeys({ name }).name;
}

function listContactKeys(nameKey, { phone, email }) {
  return [phone, email].filter(Boolean).map((contact) => `${nameKey}|${contact}`);
}

export function createPersonIndex() {
  const peopleByKey = new Map();
  return {
    /** Indexes `person`. Searches that match it return `value`. */
    addPerson(person, value = person) {
      const nameKey = getNameKey(person.name);
      for (const key of [nameKey, ...listContactKeys(nameKey, person)]) {
        if (!peopleByKey.has(key)) peopleByKey.set(key, value);
      }
    },
    /** `samePerson` shares the name and the phone or email; `namesake` shares at least the name. */
    findPerson(person) {
      const nameKey = getNameKey(person.name);
      const contactKey = listContactKeys(nameKey, person).find((key) => peopleByKey.has(key));
      return { samePerson: peopleByKey.get(contactKey) ?? null, namesake: peopleByKey.get(nameKey) ?? null };
    },
  };
}

/** Returns the key under which spellings of one plan name are equal. "Gold+" stays apart from "Gold". */
export function getPlanKey(planName) {
  return normalizeSearchText(planName.replaceAll('+', ' plus '));
}
