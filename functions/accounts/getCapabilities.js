import { z } from 'zod';

/** Tells the app which ports the server has, so that it offers only what can work. */
export const getCapabilities = {
  access: 'public',
  schema: z.object({}),
  handle: ({ ports, settings }) => ({
    payments: Boolean(ports.payments),
    sms: Boolean(ports.sms),
    push: Boolean(ports.push),
    email: Boolean(ports.email),
    phoneCountries: ports.sms ? settings.smsCountries : [],
  }),
};
