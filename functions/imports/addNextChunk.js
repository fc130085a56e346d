import { registerTags } from '../customers/tagCatalog.js';
import { EMPTY_CUSTOMER_DETAILS, getConsentFields } from '../domain/customers/details.js';
import { deriveAccount } from '../domain/memberships/deriveAccount.js';
import { createImportedAccount } from '../domain/memberships/importedAccount.js';
import { getRuleContext } from '../memberships/commitCustomer.js';
import { createQrToken } from '../memberships/createQrToken.js';
import { EMPTY_ACCOUNT, writeAccountDocuments } from '../memberships/writeAccount.js';
import { readDocument, readGymDocument } from '../runtime/documents.js';
import { getChunkReference, updateImport } from './importDocuments.js';

function buildImportedAccount(record, importId, plans, ruleContext) {
  const { row, isDistinct, owedMinor, terms, ...fields } = record;
  const consentFields = getConsentFields(fields.marketingConsent, {
    ...ruleContext,
    consentSource: 'import',
  });
  const details = { ...EMPTY_CUSTOMER_DETAILS, ...fields, ...consentFields };
  const memberships = terms.map(({ planIndex, isStartAssumed, ...term }) => ({
    ...term,
    plan: plans[planIndex],
    qrToken: createQrToken(),
  }));
  const account = createImportedAccount(
    { importId, details, memberships, balanceMinor: owedMinor },
    ruleContext,
  );
  return deriveAccount(account, ruleContext);
}

/** Writes the next chunk's customers and consumes the chunk in one transaction, so no row is written twice. */
export async function addNextChunk(context, transaction, importRun) {
  const chunkReference = getChunkReference(context, importRun.id, importRun.nextChunkIndex);
  const [{ records }, ...plans] = await Promise.all([
    readDocument(chunkReference, transaction),
    ...importRun.planIds.map((planId) => planId && readGymDocument(context, 'plans', planId)),
  ]);
  const ruleContext = getRuleContext(context);
  for (const record of records) {
    const account = buildImportedAccount(record, importRun.id, plans, ruleContext);
    writeAccountDocuments(context, transaction, EMPTY_ACCOUNT, account);
  }
  registerTags(context, transaction, importRun.tags);
  transaction.delete(chunkReference);
  const addedCount = importRun.addedCount + records.length;
  return updateImport(context, transaction, importRun, {
    addedCount,
    nextChunkIndex: importRun.nextChunkIndex + 1,
    status: addedCount === importRun.totalCount ? 'completed' : 'running',
  });
}
