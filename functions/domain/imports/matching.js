// Decides which of a file's people are new. The review and the import itself use the same rules.
import { MAX_NOTES_LENGTH } from '../customers/details.js';
import { changeTags, MAX_TAGS_PER_CUSTOMER } from '../customers/tags.js';
import { createPersonIndex } from './identity.js';

export const EXISTING_MATCH = { type: 'existing' };
export const SINGLE_VALUE_FIELDS = [
  'phone',
  'email',
  'birthDate',
  'emergencyName',
  'emergencyPhone',
  'alert',
];

/**
 * Returns one match per person: null for a new one, EXISTING_MATCH, or `{ type: 'namesake', row, phone, email }`
 * when only the name matches. A namesake's `row` is null for a customer and set for an earlier row of the file.
 */
export function matchPeople(people, customers) {
  const customerIndex = createPersonIndex();
  const fileIndex = createPersonIndex();
  for (const customer of customers) customerIndex.addPerson(customer);
  return people.map((person) => {
    const customerMatch = customerIndex.findPerson(person);
    if (customerMatch.samePerson) return EXISTING_MATCH;
    const namesake = customerMatch.namesake ?? fileIndex.findPerson(person).namesake;
    fileIndex.addPerson(person);
    return (
      namesake && {
        type: 'namesake',
        row: namesake.row ?? null,
        phone: namesake.phone,
        email: namesake.email,
      }
    );
  });
}

export function isNewPerson(match, isDistinct) {
  return !match || (match.type === 'namesake' && isDistinct);
}

export function shortenNotes(notes) {
  // The cut must not leave half of a surrogate pair.
  return notes.slice(0, MAX_NOTES_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

function joinUnique(first, second, getKey) {
  const knownKeys = new Set(first.map(getKey));
  return [...first, ...second.filter((item) => !knownKeys.has(getKey(item)))];
}

/** Joins two rows of one person. The first row's values win, and consent needs both. */
export function joinRecords(record, repeat) {
  return {
    ...record,
    ...Object.fromEntries(SINGLE_VALUE_FIELDS.map((field) => [field, record[field] ?? repeat[field]])),
    tags: changeTags(record.tags, { addedTags: repeat.tags }).slice(0, MAX_TAGS_PER_CUSTOMER),
    notes: joinUnique(record.notes.split('\n'), repeat.notes.split('\n'), String).join('\n').trim(),
    marketingConsent: record.marketingConsent && repeat.marketingConsent,
    owedMinor: record.owedMinor || repeat.owedMinor,
    terms: joinUnique(record.terms, repeat.terms, (term) => JSON.stringify(term)),
  };
}

/**
 * Returns the records to add. A namesake is added only with `isDistinct`; otherwise it is joined to its
 * earlier row, or left out when it is a customer already.
 */
export function selectNewRecords(records, matches) {
  const recordsByRow = new Map();
  records.forEach((record, index) => {
    const match = matches[index];
    if (isNewPerson(match, record.isDistinct)) {
      recordsByRow.set(record.row, record);
    } else if (recordsByRow.has(match.row)) {
      const joined = joinRecords(recordsByRow.get(match.row), record);
      recordsByRow.set(match.row, { ...joined, notes: shortenNotes(joined.notes) });
    }
  });
  return [...recordsByRow.values()];
}
