import type { DemoShop } from './createDemoShop';

export async function seedCustomers(_shop: DemoShop): Promise<void> {}
