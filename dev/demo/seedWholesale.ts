import type { DemoShop } from './createDemoShop';

export async function seedWholesale(_shop: DemoShop): Promise<void> {}
