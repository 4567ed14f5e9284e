import { accountsApi } from '@persiana/contracts/accounts';
import { customerImportApi } from '@persiana/contracts/customerImport';
import { customersApi } from '@persiana/contracts/customers';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { ACCOUNT_CHECKS } from './accounts/checks';
import { adjustAccount } from './accounts/adjustAccount';
import { collectPayment } from './accounts/collectPayment';
import { emailStatement } from './accounts/emailStatement';
import { getCollection } from './accounts/getCollection';
import { getStatement } from './accounts/getStatement';
import { listAccountEntries } from './accounts/listAccountEntries';
import { setAccountTerms } from './accounts/setAccountTerms';
import { voidCollection } from './accounts/voidCollection';
import { getDebtSummary, listDebtors } from './accounts/listDebtors';
import { createCustomer } from './createCustomer';
import { findReturnablePurchases } from './findReturnablePurchases';
import { getCustomerProfile } from './getCustomerProfile';
import { listCustomerPurchases } from './listCustomerPurchases';
import { listCustomerChanges, listCustomers, listCustomerTags } from './listCustomers';
import { listDuplicateCustomers } from './listDuplicateCustomers';
import { setCustomerArchived } from './setCustomerArchived';
import { exportCustomers } from './spreadsheets/exportCustomers';
import { importCustomers } from './spreadsheets/importCustomers';
import { updateCustomer } from './updateCustomer';

export { buildAnyMatchingCustomer, buildAnyProfileOf } from './buildAnyMatchingCustomer';
export { setAccountTerms };
export { postAccountEntry } from './accounts/postAccountEntry';
export { toBuyer } from './customerRows';
export { findOrCreateCustomer } from './findOrCreateCustomer';
export { getCustomer } from './getCustomer';
export { mergeCustomerRecords, type CustomerMerge } from './mergeCustomerRecords';
export { unsubscribeCustomer } from './unsubscribeCustomer';

export const customersModule: ServerModule = {
  routes: [
    defineRoute(customersApi.listCustomers, listCustomers),
    defineRoute(customersApi.listCustomerChanges, listCustomerChanges),
    defineRoute(customersApi.listCustomerTags, listCustomerTags),
    defineRoute(customersApi.listDuplicateCustomers, listDuplicateCustomers),
    defineRoute(customersApi.getCustomer, getCustomerProfile),
    defineRoute(customersApi.listCustomerPurchases, listCustomerPurchases),
    defineCommand(customersApi.findReturnablePurchases, findReturnablePurchases),
    defineCommand(customersApi.createCustomer, createCustomer),
    defineCommand(customersApi.updateCustomer, updateCustomer),
    defineCommand(customersApi.setCustomerArchived, setCustomerArchived),
    defineCommand(customerImportApi.importCustomers, importCustomers),
    defineRoute(customerImportApi.exportCustomers, exportCustomers),
    defineCommand(accountsApi.adjustAccount, adjustAccount),
    defineCommand(accountsApi.collectPayment, collectPayment),
    defineRoute(accountsApi.emailStatement, emailStatement),
    defineRoute(accountsApi.getCollection, getCollection),
    defineRoute(accountsApi.getStatement, getStatement),
    defineRoute(accountsApi.listAccountEntries, listAccountEntries),
    defineCommand(accountsApi.setAccountTerms, setAccountTerms),
    defineCommand(accountsApi.voidCollection, voidCollection),
    defineRoute(accountsApi.getDebtSummary, getDebtSummary),
    defineRoute(accountsApi.listDebtors, listDebtors),
  ],
  checks: ACCOUNT_CHECKS,
};
