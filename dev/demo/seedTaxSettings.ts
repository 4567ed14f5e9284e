import sharp from 'sharp';
import { authApi } from '@persiana/contracts/auth';
import { imagesApi } from '@persiana/contracts/images';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import type { DemoShop } from './createDemoShop';

/** A ceibo flower. */
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="240" height="240">
  <circle cx="50" cy="50" r="48" fill="#FBE9E7"/>
  <path d="M48 68C22 58 26 26 52 14c18 18 18 40-4 54z" fill="#B3261E"/>
  <path d="M48 70c8-16 22-20 34-16-4 14-18 22-34 16z" fill="#17693F"/>
  <path d="M48 66c0 8-2 14-6 20" fill="none" stroke="#17693F" stroke-width="4" stroke-linecap="round"/>
</svg>`;

export async function seedTaxSettings({ admin, secondBranchId }: DemoShop): Promise<void> {
  const { business } = await admin.call(authApi.getSession);
  if (!business) throw new Error('The demo administrator has no business');
  const png = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const logo = await admin.call(imagesApi.uploadImage, {
    content: png.toString('base64'),
    isProductPhoto: false,
  });
  await admin.call(taxSettingsApi.updateTaxSettings, {
    ...business,
    legalName: 'El Ceibo S.R.L.',
    grossIncomeNumber: '921-748213-5',
    activityStartDate: '2016-04-01',
    logoImageId: logo.id,
    branches: [{ id: secondBranchId, posNumber: 4 }],
    issuesAToMonotributo: false,
    showsVatTransparency: false,
  });
}
