import { createFakeProvider } from '../payments/createFakeProvider.js';

export default function createFakePayments(dependencies) {
  return createFakeProvider(dependencies).port;
}
