export { connectIntegration } from './connectIntegration';
