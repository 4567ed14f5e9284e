import { buildTaxSettings } from '../../../support/documents';
import { uploadPicture } from '../../../support/images';
import { generateCuit } from '../../../support/shop';
import { defineBusinessSample } from '../sample';

export const updateTaxSettings = defineBusinessSample(async ({ shop }) =>
  buildTaxSettings(shop, {
    logoImageId: await uploadPicture(shop),
    branches: [{ id: shop.branchId, posNumber: 2 }],
  }),
);

export const testTaxConnection = defineBusinessSample();

export const lookupTaxId = defineBusinessSample(() => ({ cuit: generateCuit() }));
