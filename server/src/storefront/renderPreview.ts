import type { StoreConfig } from '@persiana/contracts/storeConfig';
import type { Scope } from '../db/scope';
import { loadStorefront } from './storefront';
import { renderHomePage } from './views/homePage';

/** The home page of a draft, for the editor. */
export async function renderPreview(scope: Scope, config: StoreConfig): Promise<string> {
  const source = { config, isOpen: true, verifiedDomain: null };
  const storefront = await loadStorefront(scope, { kind: 'slug', value: config.slug }, source);
  return renderHomePage({ storefront, cartItemCount: 0, path: '/', isPreview: true });
}
