// One row for each endpoint, or a list of rows where it takes alternative inputs. A row has these fields:
//
//   caller         the user who may send the request: the gym's owner by default, or null for a guest
//   input          the required fields; `gymId` and `requestId` are added where the schema has them
//   optionalInput  the remaining fields, or replacements that include nested optional fields
//   isOpenToAnyUser  true if the request acts only on its caller, public data or a secret code
import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '../../../functions/createServer.js';
import { buildAccountRows } from './samples/accounts.js';
import { buildCustomerRows } from './samples/customers.js';
import { buildListingRows } from './samples/listings.js';
import { buildMessagingRows } from './samples/messaging.js';
import { buildSaleRows } from './samples/sales.js';

const ROW_BUILDERS = [
  buildAccountRows,
  buildCustomerRows,
  buildListingRows,
  buildMessagingRows,
  buildSaleRows,
];
const REQUEST_ID = randomUUID();

function completeRow(name, row, data) {
  const commonEntries = Object.entries({ gymId: data.gymId, requestId: REQUEST_ID }).filter(
    ([field]) => field in ENDPOINTS[name].schema.shape,
  );
  const input = { ...Object.fromEntries(commonEntries), ...row.input };
  return { name, caller: data.owner, ...row, input, fullInput: { ...input, ...row.optionalInput } };
}

/** `data` is the result of createSampleData(). Each returned row also has `name` and `fullInput`. */
export function buildEndpointTable(data) {
  return ROW_BUILDERS.flatMap((buildRows) => Object.entries(buildRows(data))).flatMap(([name, rows]) =>
    [rows].flat().map((row) => completeRow(name, row, data)),
  );
}
