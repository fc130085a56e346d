// Recognises the totals and footers that reports print in the name column. Patterns match normalized text.
import { normalizeSearchText } from '../../../functions/domain/searchText.js';

const TOTAL_LABEL =
  /^((grand |sub ?)?totals?|gesamt|summe|कुल|المجموع|الاجمالي)( members| clients| customers)?[\d ]*$/;
const FOOTER_PATTERNS = [
  /(^| )((sub)?total(s|es)?|(ins)?gesamt\S*|(zwischen)?summe|कुल|المجموع|الاجمالي)( |$)/,
  /^(generated|printed|exported|report|generado|impreso|erstellt|gedruckt) /,
  /^(count|page|anzahl|seite|pagina) \d/,
  /^\d+( (members?|clients?|customers?|records?|rows?|results?|socios|registros|mitglieder))?$/,
  /^(sum|average)$/,
];
const PERSON_FIELDS = ['phone', 'email', 'birthDate', 'plan', 'endDate'];

/** A footer pattern can also match a customer, such as "Total Dental", so it needs empty PERSON_FIELDS. */
export function isSummaryRow(name, reader) {
  const label = normalizeSearchText(name);
  if (TOTAL_LABEL.test(label)) return true;
  return !PERSON_FIELDS.some(reader.getValue) && FOOTER_PATTERNS.some((pattern) => pattern.test(label));
}
