// The signed-in account's outbox and its state. useOutboxRunner fills it.
import { create } from 'zustand';
import { EMPTY_OUTBOX_STATE } from '../services/outbox/createOutbox';

export const useOutbox = create(() => ({ ...EMPTY_OUTBOX_STATE, outbox: null }));
