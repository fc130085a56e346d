import { isNewPerson } from '../../../functions/domain/imports/matching.js';

/** Returns the lists of the review step. An item is `{ id, group }` with a `record`, `warning` or `rejection`. */
export function groupReviewItems({ records, matches, rejected }, decisions) {
  const groups = { added: [], namesakes: [], existing: [], flagged: [], rejected: [] };
  const addItem = (group, fields) =>
    groups[group].push({ id: `${group}-${groups[group].length}`, group, ...fields });

  records.forEach((record, index) => {
    const match = matches[index];
    if (match) addItem(match.type === 'existing' ? 'existing' : 'namesakes', { record, match });
    if (!isNewPerson(match, decisions[record.row] === 'distinct')) return;
    addItem('added', { record });
    for (const warning of record.warnings) addItem('flagged', { record, warning });
  });
  for (const rejection of rejected) addItem('rejected', { rejection });
  return groups;
}
