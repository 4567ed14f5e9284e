import type { DemoShop } from './createDemoShop';

export async function seedRegisters(_shop: DemoShop): Promise<void> {}
