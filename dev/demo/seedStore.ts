import type { DemoShop } from './createDemoShop';

export async function seedStore(_shop: DemoShop): Promise<void> {}
