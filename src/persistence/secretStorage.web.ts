// A browser has no keychain; its storage is isolated by origin.
export { deviceStorage as secretStorage } from './deviceStorage';
