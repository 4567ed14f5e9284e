import { FIRST_STEPS, type FirstStep } from '@persiana/contracts/dashboard';
import { sql } from '../../db/sql';
import { isPermitted, type RequestContext } from '../../http/context';

export async function listPendingSteps(context: RequestContext): Promise<FirstStep[]> {
  if (!isPermitted(context, 'business.manage')) return [];
  // max() reads one index entry per branch, where a plain EXISTS could scan other businesses' sales.
  const [isDone] = await context.query<Record<FirstStep, boolean>>(sql`
    SELECT EXISTS (SELECT FROM products WHERE business_id = ${context.businessId}) AS products,
      activity_start_date IS NOT NULL AS fiscal_data,
      EXISTS (
        SELECT FROM branches b WHERE business_id = ${context.businessId}
          AND (SELECT max(sold_at) FROM sales WHERE branch_id = b.id) IS NOT NULL) AS sale
    FROM businesses WHERE id = ${context.businessId}`);
  return FIRST_STEPS.filter((step) => !isDone?.[step]);
}
