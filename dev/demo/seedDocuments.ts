import type { DemoShop } from './createDemoShop';

export async function seedDocuments(_shop: DemoShop): Promise<void> {}
