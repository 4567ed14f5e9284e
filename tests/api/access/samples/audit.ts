import { getPresetPeriod } from '@persiana/domain/periods';
import { defineBusinessSample } from '../sample';

export const listAuditEvents = defineBusinessSample(({ shop }) => ({
  ...getPresetPeriod('last7Days'),
  userId: shop.admin.id,
}));
