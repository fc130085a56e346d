// Creating a customer, and changing their details, photo and notes.
import { z } from 'zod';
import {
  createCustomerDetails,
  editableDetailsSchema,
  MAX_NOTES_LENGTH,
  noteSchema,
} from '../domain/customers/details.js';
import { assertBirthDate, editDetails } from '../domain/customers/editDetails.js';
import { addEvent, createAccount, updateCustomer } from '../domain/memberships/account.js';
import { imageBase64Schema } from '../domain/photos/photoLimits.js';
import { assertReason } from '../domain/ReasonError.js';
import { gymRequestSchema, idSchema } from '../domain/schemas.js';
import { commitAccount, getRuleContext } from '../memberships/commitCustomer.js';
import { EMPTY_ACCOUNT } from '../memberships/writeAccount.js';
import { attachPhoto, deletePhoto, PHOTO_UPLOAD_OPTIONS, storePhoto } from '../photos/photoStore.js';
import { readGymDocument } from '../runtime/documents.js';
import { runOnce } from '../runtime/runOnce.js';
import { changeCustomer } from './changeCustomer.js';

const customerRequestSchema = gymRequestSchema.extend({ customerId: idSchema });
const storedValueSchema = z.union([z.string().max(MAX_NOTES_LENGTH), z.boolean(), z.null()]);

const createCustomer = {
  access: 'owner',
  schema: gymRequestSchema.extend({ customer: editableDetailsSchema.partial().required({ name: true }) }),
  handle: (context, { requestId, customer }) =>
    runOnce(context, requestId, async (transaction) => {
      const details = createCustomerDetails(customer, {
        countryCode: context.gym.countryCode,
        now: context.now,
      });
      const ruleContext = getRuleContext(context);
      assertBirthDate(details.birthDate, ruleContext.today);
      const account = await commitAccount(
        context,
        transaction,
        EMPTY_ACCOUNT,
        createAccount({ details }, ruleContext),
      );
      return { customerId: account.customer.id };
    }),
};

const editCustomer = {
  access: 'owner',
  schema: customerRequestSchema.extend({
    changes: editableDetailsSchema.partial(),
    previousValues: z.partialRecord(editableDetailsSchema.keyof(), storedValueSchema),
  }),
  handle: (context, input) =>
    runOnce(context, input.requestId, async (transaction) => {
      await changeCustomer(context, transaction, input.customerId, (account, ruleContext) =>
        editDetails(account, input, ruleContext),
      );
    }),
};

const setCustomerPhoto = {
  access: 'owner',
  options: PHOTO_UPLOAD_OPTIONS,
  rateLimit: { maxCount: 30, windowMinutes: 1 },
  schema: customerRequestSchema.extend({ imageBase64: imageBase64Schema.nullable() }),
  async handle(context, { requestId, customerId, imageBase64 }) {
    await readGymDocument(context, 'customers', customerId);
    const photo = imageBase64 && (await storePhoto(context, imageBase64, { gymId: context.gym.id }));
    await runOnce(context, requestId, async (transaction) => {
      const { photoId: previousPhotoId } = await readGymDocument(
        context,
        'customers',
        customerId,
        transaction,
      );
      await changeCustomer(context, transaction, customerId, (account) =>
        updateCustomer(account, { photoId: photo?.id ?? null }),
      );
      if (photo) attachPhoto(context, photo.id, transaction);
      if (previousPhotoId) deletePhoto(context, previousPhotoId, transaction);
    });
  },
};

const addCustomerNote = {
  access: 'owner',
  schema: customerRequestSchema.extend(noteSchema.shape),
  handle: (context, { requestId, customerId, note }) =>
    runOnce(context, requestId, async (transaction) => {
      await changeCustomer(context, transaction, customerId, (account, ruleContext) =>
        addEvent(account, { type: 'note_added', note }, ruleContext),
      );
    }),
};

const deleteCustomerNote = {
  access: 'owner',
  schema: gymRequestSchema.extend({ eventId: idSchema }),
  handle: (context, { requestId, eventId }) =>
    runOnce(context, requestId, async (transaction) => {
      const event = await readGymDocument(context, 'customerEvents', eventId, transaction);
      assertReason(event.type === 'note_added', 'not_found');
      transaction.delete(context.db.collection('customerEvents').doc(eventId));
    }),
};

export const detailEndpoints = {
  createCustomer,
  editCustomer,
  setCustomerPhoto,
  addCustomerNote,
  deleteCustomerNote,
};
