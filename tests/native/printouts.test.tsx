import { expect, jest, test } from '@jest/globals';
import { printAsync } from 'expo-print';
import { printPrintout } from '@/services/files/printouts';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function printWithFailure(code) {
  jest.mocked(printAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
  return printPrintout({ title: 'Ticket', html: '', widthMm: 80 });
}

test('closing the print dialog is not a failure', async () => {
  await expect(printWithFailure('ERR_PRINT_INCOMPLETE')).resolves.toBeUndefined();
});

test('a failed print job is a failure', async () => {
  await expect(printWithFailure('ERR_PRINTING_JOB_FAILED')).rejects.toThrow();
});
