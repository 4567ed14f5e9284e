import type { DemoShop } from './createDemoShop';

export async function seedCounter(_shop: DemoShop): Promise<void> {}
