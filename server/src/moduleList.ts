/** Every server module, one export per line. */
export { authModule } from './modules/auth';
export { businessModule } from './modules/business';
export { catalogModule } from './modules/catalog';
export { dashboardModule } from './modules/dashboard';
export { documentsModule } from './modules/documents';
export { onboardingModule } from './modules/onboarding';
export { posModule } from './modules/pos';
export { productImportModule } from './modules/productImport';
export { registersModule } from './modules/registers';
export { salesModule } from './modules/sales';
export { stockModule } from './modules/stock';
