import { getConsentFields, MAX_NOTES_LENGTH } from './details.js';
import { changeTags } from './tags.js';

// The fields of a group move together, so that one person's name is never paired with another's number.
const FIELD_GROUPS = [
  ['name'],
  ['phone'],
  ['email'],
  ['birthDate'],
  ['emergencyName', 'emergencyPhone'],
  ['alert'],
];

function selectGroupValues(kept, removed, fields) {
  const isCompatible = fields.every((field) => !kept[field] || kept[field] === removed[field]);
  const source = isCompatible ? removed : kept;
  return fields.map((field) => [field, source[field]]);
}

function mergeNotes(keptNotes, removedNotes) {
  if (keptNotes.includes(removedNotes)) return keptNotes;
  const notes = `${keptNotes}\n\n${removedNotes}`.trim();
  return notes.length <= MAX_NOTES_LENGTH ? notes : keptNotes;
}

function mergeConsent(kept, removed) {
  const optedOutAt = kept.optedOutAt ?? removed.optedOutAt;
  if (optedOutAt) return { ...getConsentFields(false, {}), optedOutAt };
  const hasWithdrawn = !removed.marketingConsent && removed.consentAt !== null;
  const { marketingConsent, consentAt, consentSource } = hasWithdrawn ? removed : kept;
  return { marketingConsent, consentAt, consentSource, optedOutAt: null };
}

/** Returns the detail fields after a merge. `kept` wins, `removed` fills its blanks, and an opt-out wins. */
export function mergeDetails(kept, removed) {
  return {
    ...Object.fromEntries(FIELD_GROUPS.flatMap((fields) => selectGroupValues(kept, removed, fields))),
    ...mergeConsent(kept, removed),
    notes: mergeNotes(kept.notes, removed.notes),
    tags: changeTags(kept.tags, { addedTags: removed.tags }),
    photoId: kept.photoId ?? removed.photoId,
    archivedAt: removed.archivedAt && kept.archivedAt,
  };
}

/** Returns the fields whose value in `removed` does not survive in mergeDetails(). */
export function listReplacedFields(kept, removed) {
  const details = mergeDetails(kept, removed);
  const fields = FIELD_GROUPS.flat().filter((field) => removed[field] && removed[field] !== details[field]);
  return details.notes.includes(removed.notes) ? fields : [...fields, 'notes'];
}
