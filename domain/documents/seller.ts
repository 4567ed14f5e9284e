import type { SellerVatCondition } from '../tax/vatCondition';
import type { IsoDate } from '../time';

/** The seller as a document records it: later edits of the tax settings do not change it. */
export interface Seller {
  name: string;
  legalName: string;
  address: string;
  cuit: string;
  vatCondition: SellerVatCondition;
  grossIncomeNumber: string | null;
  activityStartDate: IsoDate | null;
  showsVatTransparency: boolean;
}

interface FiscalProfile extends Omit<Seller, 'legalName' | 'address' | 'showsVatTransparency'> {
  legalName: string | null;
  fiscalAddress: string | null;
  showsVatTransparency: boolean | null;
}

export function toSeller(business: FiscalProfile, branch: { address: string }): Seller {
  const { name, cuit, vatCondition, grossIncomeNumber, activityStartDate } = business;
  return {
    name,
    legalName: business.legalName ?? name,
    address: business.fiscalAddress ?? branch.address,
    cuit,
    vatCondition,
    grossIncomeNumber,
    activityStartDate,
    showsVatTransparency: business.showsVatTransparency ?? false,
  };
}
