import { promotionsApi } from '@persiana/contracts/promotions';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { PROMOTION_CHECKS } from './checks';
import { checkCoupon } from './findCoupon';
import { getPromotion } from './getPromotion';
import { listCounterPromotions } from './listCounterPromotions';
import { listPromotions } from './listPromotions';
import { archivePromotion, createPromotion, updatePromotion } from './savePromotion';

export { findCoupon } from './findCoupon';
export { redeemCoupon, releaseCoupon } from './redeemCoupon';
export { listActivePromotions } from './revisions';

export const promotionsModule: ServerModule = {
  routes: [
    defineRoute(promotionsApi.listCounterPromotions, listCounterPromotions),
    defineRoute(promotionsApi.checkCoupon, checkCoupon),
    defineRoute(promotionsApi.listPromotions, listPromotions),
    defineRoute(promotionsApi.getPromotion, getPromotion),
    defineCommand(promotionsApi.createPromotion, createPromotion),
    defineCommand(promotionsApi.updatePromotion, updatePromotion),
    defineCommand(promotionsApi.archivePromotion, archivePromotion),
  ],
  checks: PROMOTION_CHECKS,
};
