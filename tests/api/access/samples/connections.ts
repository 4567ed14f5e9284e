import { defineBusinessSample } from '../sample';

export const listConnections = defineBusinessSample();

export const saveCredential = defineBusinessSample(() => ({
  role: 'shipping',
  credential: 'a-credential-for-tests',
}));

export const removeCredential = defineBusinessSample(() => ({ role: 'shipping' }));
