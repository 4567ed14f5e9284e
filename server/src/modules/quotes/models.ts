import { DataTypes } from 'sequelize';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

/** What a sale needs in order to honour a quote. The id is that of its document. */
export class Quote extends BusinessOwnedModel<Quote> {
  declare sellerId: string;
  declare priceListId: string | null;
  declare discountRate: number | null;
}

defineBusinessOwnedModel(Quote, 'quotes', {
  sellerId: DataTypes.UUID,
  priceListId: DataTypes.UUID,
  discountRate: DataTypes.INTEGER,
});
