import { compact } from 'es-toolkit';
import type { Promotion } from '../pricing/promotions';
import type { Coupon } from '../promotions/coupons';
import {
  describeBenefit,
  describePaymentMethods,
  describeWeekdays,
  getValidityDates,
} from '../promotions/describePromotion';
import { getPromotionStatus } from '../promotions/promotionStatus';
import { html } from '../text/html';
import { formatDate } from '../time';

export const NAME_PLACEHOLDER = '{nombre}';
const NAME_PLACEHOLDER_PATTERN = /\{\{?\s*nombre\s*\}\}?/gi;

export const UNSUBSCRIBE_LABEL = 'Darme de baja';

export interface CampaignContent {
  businessName: string;
  subject: string;
  body: string;
  couponCode: string | null;
  couponDescription: string | null;
}

/** A coupon that starts later may be announced; an expired, exhausted or paused one may not. */
export function canAnnounceCoupon(coupon: Omit<Coupon, 'code'>): boolean {
  return ['current', 'scheduled'].includes(getPromotionStatus(coupon));
}

/** The benefit with every condition, so that the email promises no more than the till grants. */
export function describeCouponOffer(coupon: Promotion): string {
  const { firstDate, lastDate } = getValidityDates(coupon);
  const parts = compact([
    describeBenefit(coupon.benefit),
    coupon.productIds.length + coupon.categoryIds.length > 0 && 'en productos seleccionados',
    coupon.weekdays.length > 0 && `los ${describeWeekdays(coupon.weekdays)}`,
    coupon.paymentMethods.length > 0 &&
      `pagando con ${describePaymentMethods(coupon.paymentMethods)}`,
    firstDate && `desde el ${formatDate(firstDate)}`,
    lastDate && `hasta el ${formatDate(lastDate)}`,
  ]);
  return `${parts.join(', ')}.`;
}

/** The text of one customer's message, for the preview and for the email alike. */
export function personalizeCampaign(content: CampaignContent, customerName: string) {
  const insertName = (text: string) => text.replace(NAME_PLACEHOLDER_PATTERN, () => customerName);
  return {
    ...content,
    subject: insertName(content.subject),
    body: insertName(content.body),
    footer: `Recibís este correo porque aceptaste recibir promociones de ${content.businessName}.`,
  };
}

export function renderCampaignMail(
  content: CampaignContent,
  customerName: string,
  unsubscribeUrl: string,
) {
  const { businessName, subject, body, couponCode, couponDescription, footer } =
    personalizeCampaign(content, customerName);
  const text = compact([
    body,
    couponCode && `Cupón ${couponCode}: ${couponDescription}`,
    `${footer}\n${UNSUBSCRIBE_LABEL}: ${unsubscribeUrl}`,
  ]).join('\n\n');

  // Styles are inline because mail clients drop style sheets.
  const page = html`<!doctype html>
    <html lang="es-AR">
      <body
        style="margin: 0; padding: 24px 12px; background: #f2f7fd; color: #14283c; font: 16px/1.5 Helvetica, Arial, sans-serif"
      >
        <div
          style="max-width: 520px; margin: 0 auto; padding: 24px; border-radius: 18px; background: #fff"
        >
          <h1 style="margin: 0 0 16px; color: #0d4680; font-size: 20px">${businessName}</h1>
          <p>${body.split('\n').map((line) => html`${line}<br />`)}</p>
          ${
            couponCode &&
            html`<p
              style="padding: 16px; border-radius: 14px; background: #e4effb; text-align: center"
            >
              <strong style="font: bold 24px monospace">${couponCode}</strong
              ><br />${couponDescription}
            </p>`
          }
        </div>
        <p
          style="max-width: 520px; margin: 16px auto; color: #54687c; font-size: 13px; text-align: center"
        >
          ${footer} <a href="${unsubscribeUrl}" style="color: #1565b0">${UNSUBSCRIBE_LABEL}</a>
        </p>
      </body>
    </html>`;
  return { subject, text, html: page.markup };
}
