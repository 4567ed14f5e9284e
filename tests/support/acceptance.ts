import { test } from 'node:test';
import { DESKTOP, PHONE } from './browser';

/** One of the specification's checks, run at phone width and then at computer width. */
export function defineAcceptanceCheck(number, title, runCheck) {
  test(`acceptance ${number}: ${title}`, async () => {
    for (const viewport of [PHONE, DESKTOP]) await runCheck(viewport);
  });
}
