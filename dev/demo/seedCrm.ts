import type { DemoShop } from './createDemoShop';

export async function seedCrm(_shop: DemoShop): Promise<void> {}
