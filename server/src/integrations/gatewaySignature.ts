/** The signature of every call to or from a gateway. See docs/integrations.md. */
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { getUnixTime } from 'date-fns';

const TIMESTAMP_HEADER = 'x-persiana-timestamp';
const SIGNATURE_HEADER = 'x-persiana-signature';
const MAX_CLOCK_SKEW_SECONDS = 300;

function computeSignature(credential: string, timestamp: string, body: string | Buffer): Buffer {
  return createHmac('sha256', credential).update(`${timestamp}.`).update(body).digest();
}

export function buildSignatureHeaders(credential: string, body: string, sentAt = new Date()) {
  const timestamp = String(getUnixTime(sentAt));
  return {
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: computeSignature(credential, timestamp, body).toString('hex'),
  };
}

export interface SignedCall {
  headers: IncomingHttpHeaders;
  /** The bytes as they arrived, before any parsing. */
  body: string | Buffer;
}

export function hasValidSignature(credential: string, { headers, body }: SignedCall): boolean {
  const timestamp = String(headers[TIMESTAMP_HEADER]);
  const isRecent = Math.abs(getUnixTime(new Date()) - Number(timestamp)) <= MAX_CLOCK_SKEW_SECONDS;
  const received = Buffer.from(String(headers[SIGNATURE_HEADER]), 'hex');
  const expected = computeSignature(credential, timestamp, body);
  return isRecent && received.length === expected.length && timingSafeEqual(received, expected);
}
