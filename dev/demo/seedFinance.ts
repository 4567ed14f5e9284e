import type { DemoShop } from './createDemoShop';

export async function seedFinance(_shop: DemoShop): Promise<void> {}
