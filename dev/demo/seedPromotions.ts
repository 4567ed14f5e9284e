import type { DemoShop } from './createDemoShop';

export async function seedPromotions(_shop: DemoShop): Promise<void> {}
