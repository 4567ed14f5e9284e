import type { DemoShop } from './createDemoShop';

export async function seedStock(_shop: DemoShop): Promise<void> {}
