// Customer records, the front desk, imports and exports.
const NEW_QR_TOKEN = 'a-pass-token-that-nobody-holds';

const DETAILS = {
  name: 'Ana Souza',
  phone: '+12025550143',
  email: 'ana@example.com',
  birthDate: '1990-05-17',
  emergencyName: 'Rui Souza',
  emergencyPhone: '+12025550144',
  notes: 'Prefers mornings',
  alert: 'Asthma',
  marketingConsent: true,
};

function buildImportRows({ importId, planId, debtor }) {
  const { email, emergencyName, alert, ...requiredDetails } = DETAILS;
  const terms = [{ planIndex: 0, startDate: '2027-02-15', endDate: '2027-03-14', visitsLeft: 3 }];
  const record = { ...requiredDetails, row: 2, tags: ['Student'], owedMinor: 500, terms, isDistinct: false };
  const person = { row: 2, name: DETAILS.name, phone: DETAILS.phone };
  return {
    matchImport: { input: { people: [person] }, optionalInput: { people: [{ ...person, email }] } },
    startImport: {
      input: { fileName: 'members.csv', plans: [{ planId, name: 'Monthly' }], records: [record] },
      optionalInput: { records: [{ ...record, email, emergencyName, alert }] },
    },
    continueImport: { input: { importId } },
    undoImport: { input: { importId } },
    readExportPage: {
      input: { kind: 'customers' },
      optionalInput: { filter: 'active', tag: 'Student', cursor: ['a', debtor.customerId] },
    },
  };
}

function buildDeskRows({ debtor, member, newcomer }) {
  const claimRow = { caller: newcomer, isOpenToAnyUser: true, input: { code: debtor.claimCode } };
  const passRow = { input: { customerId: member.customerId, qrToken: NEW_QR_TOKEN } };
  return {
    checkIn: [{ input: { qrToken: member.qrToken } }, { input: { customerId: member.customerId } }],
    undoCheckIn: { input: { visitId: debtor.visitId } },
    createClaimCode: { input: { customerId: debtor.customerId }, optionalInput: { replace: true } },
    previewClaimCode: claimRow,
    redeemClaimCode: claimRow,
    reissuePass: passRow,
    unlinkCustomer: passRow,
  };
}

export function buildCustomerRows(data) {
  const { customerId, noteId } = data.debtor;
  return {
    createCustomer: { input: { customer: { name: DETAILS.name } }, optionalInput: { customer: DETAILS } },
    editCustomer: {
      input: { customerId, changes: {}, previousValues: {} },
      optionalInput: { changes: { name: DETAILS.name }, previousValues: { name: 'Dana Debtor' } },
    },
    setCustomerPhoto: { input: { customerId, imageBase64: data.imageBase64 } },
    addCustomerNote: { input: { customerId, note: 'Asked about lockers' } },
    deleteCustomerNote: { input: { eventId: noteId } },
    listCustomerTags: {},
    tagCustomers: {
      input: { customerIds: [customerId] },
      optionalInput: { addedTags: ['Early bird'], removedTags: ['Student'] },
    },
    setCustomerArchived: { input: { customerId, isArchived: true } },
    mergeCustomers: { input: { keptId: customerId, removedId: data.member.customerId } },
    eraseCustomer: { input: { customerId } },
    ...buildDeskRows(data),
    ...buildImportRows(data),
  };
}
