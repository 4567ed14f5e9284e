/** Every area's endpoints, one export per line. */
export { authApi } from './auth';
export { businessApi } from './business';
export { dashboardApi } from './dashboard';
export { posApi } from './pos';
export { productImportApi } from './productImport';
export { productsApi } from './products';
export { registersApi } from './registers';
export { salesApi } from './sales';
export { syncApi } from './sync';
