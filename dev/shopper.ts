import { randomInt } from 'node:crypto';
import axios from 'axios';
import { unescape } from 'es-toolkit';

type Form = Record<string, string>;

const HIDDEN_FIELD = /<input type="hidden" name="(\w+)" value="([^"]*)"/g;

export function readHiddenFields(page: string): Form {
  return Object.fromEntries(
    [...page.matchAll(HIDDEN_FIELD)].map(([, name, value = '']) => [name, unescape(value)]),
  );
}

/** Uses a store's forms as a browser would, keeping its cookie. Redirects are not followed. */
export function createShopper(storeUrl: string, headers: Form = {}) {
  const http = axios.create({
    baseURL: storeUrl,
    // An address of its own, so that shoppers do not share a rate limit.
    headers: { 'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`, ...headers },
    maxRedirects: 0,
    proxy: false,
    responseType: 'text',
    validateStatus: null,
  });
  let cookie = '';

  /** A GET, or a POST when there is a `form`. */
  async function request(url: string, form?: Form) {
    const reply = await http.request<string>({
      url,
      method: form ? 'POST' : 'GET',
      data: form && new URLSearchParams(form),
      headers: { cookie },
    });
    cookie = reply.headers['set-cookie']?.[0]?.split(';')[0] ?? cookie;
    return {
      status: reply.status,
      body: reply.data,
      location: String(reply.headers.location ?? ''),
    };
  }

  return {
    request,
    addToCart: ({ variantId }: { variantId: string }, quantity = '1') =>
      request('/carrito/agregar', { variantId, quantity }),
    /** Reviews and confirms the cart. */
    async submitCheckout(details: Form) {
      const review = await request('/comprar/revisar', details);
      if (review.status !== 200)
        throw new Error(`The review page answered with status ${review.status}`);
      return request('/comprar/confirmar', readHiddenFields(review.body));
    },
  };
}
