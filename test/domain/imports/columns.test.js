import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignColumn, mapHeaders } from '../../../src/utils/importReader/columns.js';
import { readImport } from '../../support/importHelpers.js';

const FIELDS = ['name', 'phone', 'email', 'birthDate', 'plan', 'startDate', 'endDate', 'balance', 'notes'];
const HEADERS_BY_LANGUAGE = {
  English:
    "Member's Name,Mobile No.,E-mail Address,D.O.B.,Membership Type,start_date,ExpiryDate,Balance due (USD),Remarks",
  Spanish:
    'Nombre del socio,Teléfono,Correo electrónico,Fecha de nacimiento,Tipo de membresía,Fecha de inicio,Fecha de vencimiento,Deuda,Observaciones',
  German:
    'Name,Telefon-Nr.,E-Mail-Adresse,Geburtsdatum,Tarif,Vertragsbeginn,Gültig bis,Offener Betrag (€),Bemerkung',
  Hindi: 'सदस्य का नाम,मोबाइल नंबर,ई-मेल,जन्म तिथि,प्लान,आरंभ तिथि,समाप्ति की तारीख,बकाया राशि,टिप्पणी',
  Arabic:
    'اسم العضو,رقم الجوال,البريد الالكتروني,تاريخ الميلاد,نوع الاشتراك,تاريخ البدء,تاريخ انتهاء الاشتراك,المبلغ المستحق,ملاحظات',
};

function listFields(headers) {
  return mapHeaders(headers).map(({ field }) => field);
}

async function readNames(text) {
  return (await readImport(text)).records.map(({ name }) => name);
}

for (const [language, headers] of Object.entries(HEADERS_BY_LANGUAGE)) {
  test(`${language} headers are mapped`, () => assert.deepEqual(listFields(headers.split(',')), FIELDS));
}

for (const [header, expectedField] of [
  ['Membership Name', 'plan'],
  ['Emergency Phone', 'emergencyPhone'],
  ['Email Consent', 'marketingConsent'],
  ['Name, Vorname', 'name'],
  ['Tfno.', 'phone'],
  ['F. nacimiento', 'birthDate'],
  ['DOJ', 'startDate'],
  ['Next Billing Date', 'endDate'],
  ['Due Date', 'endDate'],
  ['Estado de la membresía', 'membershipStatus'],
  ['Offene Posten', 'balance'],
  ['Next payment amount', null],
  ['Payment status', null],
  ['Marketing opt-out', null],
  ['Photo consent', null],
  ['Membership Number', null],
  ['Member ID', null],
  ['Card expiry date', null],
  ['Username', null],
  ['Parent Email', null],
  ['Phone 1 - Label', null],
  ['Last visit', null],
]) {
  test(`"${header}" maps to ${expectedField}`, () => assert.deepEqual(listFields([header]), [expectedField]));
}

test('an end date column wins over a next payment column', () => {
  assert.deepEqual(listFields(['Next payment', 'End date']), [null, 'endDate']);
});

test('assigning a single-valued field unmaps its previous column', () => {
  const columns = assignColumn(mapHeaders(['Name', 'Who']), 1, 'name');
  assert.deepEqual(
    columns.map(({ field }) => field),
    [null, 'name'],
  );
});

for (const [description, text] of [
  ['"Name" beside "Vorname" is the surname', 'Name;Vorname\nLund;Zoë'],
  ['"Nombre" beside "Apellidos" is the first name', 'Nombre,Apellidos\nZoë,Lund'],
  ['a whole name is not repeated by its parts', 'Name,First name\nZoë Lund,Zoë'],
  ['a first row of values is a customer', 'Zoë Lund\t202 555 0178\tMember'],
  ['a header in another language is not a customer', 'Nom;Courriel\nZoë Lund;zoe@example.com'],
]) {
  test(description, async () => assert.deepEqual(await readNames(text), ['Zoë Lund']));
}

test('a comma in a single column stays part of the name', async () => {
  assert.deepEqual(await readNames('Name\nSam Lund, Jr.\nAna Null'), ['Sam Lund, Jr.', 'Ana Null']);
});

test('columns without a header are inferred from their values', async () => {
  const {
    records: [{ name, phone, email }],
  } = await readImport('zoe@example.com\t2027-01-14\t202 555 0178\tZoë Lund');
  assert.deepEqual([name, phone, email], ['Zoë Lund', '+12025550178', 'zoe@example.com']);
});

test('a file without a name column asks for one', async () => {
  assert.deepEqual((await readImport('Who,Phone\nZoë,202 555 0178')).questions, [{ type: 'nameColumn' }]);
});
