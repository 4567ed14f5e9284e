import { getImagePath } from '@persiana/contracts/images';
import type { StoreSection } from '@persiana/contracts/storeConfig';
import { html, type HtmlValue } from '@persiana/domain/text/html';
import { listProducts } from '../catalog';
import { getCategoryPath, PATHS } from '../paths';
import type { Storefront, Visit } from '../storefront';
import { renderPage } from './layout';
import { renderCover, renderProductGrid } from './productCard';
import { renderServices } from './services';
import { renderParagraphs } from './text';

const COLLAGE_SIZE = 3;
const COLLAGE_CANDIDATE_COUNT = 12;

type SectionOf<Type> = Extract<StoreSection, { type: Type }>;

function getListingPath({ basePath, categories }: Storefront, categoryId: string | null): string {
  const category = categories.find(({ id }) => id === categoryId);
  return basePath + (category ? getCategoryPath(category) : PATHS.products);
}

/** The owner's picture, or else photos of the products that the banner leads to. */
async function renderBannerPicture(
  storefront: Storefront,
  { imageId, categoryId }: SectionOf<'banner'>,
) {
  if (imageId)
    return html`<img class="banner-image" src="${getImagePath(imageId, 'large')}" alt="" />`;
  const products = await listProducts(storefront, { categoryId, limit: COLLAGE_CANDIDATE_COUNT });
  const pictured = products.filter((product) => product.imageIds.length > 0).slice(0, COLLAGE_SIZE);
  return (
    pictured.length === COLLAGE_SIZE &&
    html`<div class="collage">${pictured.map((product) => renderCover(product, 'medium'))}</div>`
  );
}

async function renderBanner({ storefront }: Visit, banner: SectionOf<'banner'>) {
  const { title, subtitle, buttonLabel, categoryId } = banner;
  return html`<section class="banner">
    <div class="banner-text">
      <h2>${title}</h2>
      ${subtitle && html`<p>${subtitle}</p>`}
      ${buttonLabel && html`<a class="button" href="${getListingPath(storefront, categoryId)}">${buttonLabel}</a>`}
    </div>
    ${await renderBannerPicture(storefront, banner)}
  </section>`;
}

async function renderGridSection(visit: Visit, section: SectionOf<'productGrid'>, index: number) {
  const { title, categoryId, sortOrder, productCount } = section;
  const products = await listProducts(visit.storefront, {
    categoryId,
    sortOrder,
    limit: productCount,
  });
  return html`<section class="stack">
    <div class="heading-row">
      <h2>${title}</h2>
      <a
        class="link"
        href="${getListingPath(visit.storefront, categoryId)}"
        aria-label="Ver todo: ${title}"
        >Ver todo</a
      >
    </div>
    ${
      products.length > 0
        ? renderProductGrid(visit, products, index)
        : html`<p class="panel muted">Muy pronto vas a encontrar productos acá.</p>`
    }
  </section>`;
}

async function renderStoreSection(
  visit: Visit,
  section: StoreSection,
  index: number,
): Promise<HtmlValue> {
  if (section.type === 'banner') return renderBanner(visit, section);
  if (section.type === 'productGrid') return renderGridSection(visit, section, index);
  return html`<section class="text-section">
    <h2>${section.title}</h2>
    <div class="stack">${renderParagraphs(section.body)}</div>
  </section>`;
}

export async function renderHomePage(visit: Visit): Promise<string> {
  const { name, sections } = visit.storefront.config;
  const [firstSection, ...otherSections] = await Promise.all(
    sections.map((section, index) => renderStoreSection(visit, section, index)),
  );
  return renderPage(visit, {
    canonicalPath: PATHS.home,
    imageId: sections.find((section) => section.type === 'banner')?.imageId,
    body: html`<h1 class="visually-hidden">${name}</h1>
      ${firstSection} ${renderServices(visit.storefront)} ${otherSections}`,
  });
}
