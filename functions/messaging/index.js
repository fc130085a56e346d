import { addThreadCustomer } from './addThreadCustomer.js';
import { detachPushToken, setPushToken } from './pushTokenEndpoints.js';
import { reportListing, reportMessage } from './reportEndpoints.js';
import { sendMessage } from './sendMessage.js';
import { markThreadRead, setThreadBlocked } from './threadEndpoints.js';

export const endpoints = {
  sendMessage,
  markThreadRead,
  setThreadBlocked,
  addThreadCustomer,
  reportMessage,
  reportListing,
  setPushToken,
  detachPushToken,
};
