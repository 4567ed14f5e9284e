/** The promotion form's values: the contract's, with calendar days in place of instants. */
import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';
import { dateSchema } from '@persiana/contracts/core/fields';
import { promotionDefinitionSchema, type PromotionDetail } from '@persiana/contracts/promotions';
import { getValidityDates } from '@persiana/domain/promotions/describePromotion';
import { getDateInterval } from '@persiana/domain/time';
import type { AppForm } from '@/hooks/useSchemaForm';

export const promotionFormSchema = z
  .object({
    ...promotionDefinitionSchema.shape,
    startsAt: dateSchema.nullable(),
    endsAt: dateSchema.nullable(),
  })
  .transform(({ startsAt, endsAt, ...definition }): z.input<typeof promotionDefinitionSchema> => ({
    ...definition,
    startsAt: startsAt && getDateInterval(startsAt).start.toISOString(),
    endsAt: endsAt && getDateInterval(endsAt).end.toISOString(),
  }))
  .pipe(promotionDefinitionSchema);

type PromotionDraft = z.input<typeof promotionFormSchema>;

export type PromotionForm = AppForm<PromotionDraft>;

export function buildPromotionDraft(promotion?: PromotionDetail): DefaultValues<PromotionDraft> {
  if (!promotion) {
    return {
      benefit: { type: 'percent' },
      code: null,
      startsAt: null,
      endsAt: null,
      productIds: [],
      isActive: true,
    };
  }
  const { firstDate, lastDate } = getValidityDates(promotion);
  return { ...promotion, startsAt: firstDate, endsAt: lastDate };
}
