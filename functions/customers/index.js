import { z } from 'zod';
import { setArchived } from '../domain/customers/editDetails.js';
import { MAX_TAGGED_CUSTOMERS, MAX_TAGS_PER_GYM, tagSchema } from '../domain/customers/tags.js';
import { gymInputSchema, gymRequestSchema, idSchema } from '../domain/schemas.js';
import { runOnce } from '../runtime/runOnce.js';
import { changeCustomer } from './changeCustomer.js';
import { detailEndpoints } from './detailEndpoints.js';
import { eraseCustomer, finishErasures } from './eraseCustomer.js';
import { mergeCustomers } from './mergeCustomers.js';
import { listTagCounts } from './tagCatalog.js';
import { tagCustomers } from './tagCustomers.js';

const tagListSchema = z.array(tagSchema).max(MAX_TAGS_PER_GYM).default([]);

export const endpoints = {
  ...detailEndpoints,
  listCustomerTags: { access: 'owner', schema: gymInputSchema, handle: listTagCounts },
  tagCustomers: {
    access: 'owner',
    schema: gymInputSchema.extend({
      customerIds: z.array(idSchema).min(1).max(MAX_TAGGED_CUSTOMERS),
      addedTags: tagListSchema,
      removedTags: tagListSchema,
    }),
    handle: tagCustomers,
  },
  setCustomerArchived: {
    access: 'owner',
    schema: gymInputSchema.extend({ customerId: idSchema, isArchived: z.boolean() }),
    handle: (context, { customerId, isArchived }) =>
      context.db.runTransaction(async (transaction) => {
        await changeCustomer(context, transaction, customerId, (account, ruleContext) =>
          setArchived(account, isArchived, ruleContext),
        );
      }),
  },
  mergeCustomers: {
    access: 'owner',
    schema: gymRequestSchema.extend({ keptId: idSchema, removedId: idSchema }),
    handle: (context, { requestId, keptId, removedId }) =>
      runOnce(context, requestId, async (transaction) => {
        await mergeCustomers(context, transaction, { keptId, removedId });
      }),
  },
  eraseCustomer: {
    access: 'owner',
    schema: gymInputSchema.extend({ customerId: idSchema }),
    handle: (context, { customerId }) => eraseCustomer(context, customerId),
  },
};

export const jobs = { finishErasures: { intervalMinutes: 60, run: finishErasures } };
