import type { DemoShop } from './createDemoShop';

export async function seedHistory(_shop: DemoShop): Promise<void> {}
