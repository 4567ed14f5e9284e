import type { DemoShop } from './createDemoShop';

export async function seedPrices(_shop: DemoShop): Promise<void> {}
