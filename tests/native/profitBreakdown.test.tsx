import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { ProfitBreakdownSection } from '@/components/domain/reports/ProfitBreakdownSection';
import '@/i18n';

/** A custom line of $1,000, and a debit note of which $23.81 belongs to that line. */
const TOTALS = {
  productNet: 2_000_000,
  uncostedProductNet: 0,
  customNet: 100_000,
  creditNoteNet: 0,
  debitNoteNet: 50_000,
  shippingNet: 0,
  exchangePayouts: 0,
  net: 2_150_000,
  uncostedNet: 102_381,
  cost: 1_200_000,
  profit: 847_619,
};

test("a note's share with no cost is shown apart from the sales with no cost", () => {
  render(<ProfitBreakdownSection totals={TOTALS} />);
  expect(screen.getByLabelText('Vendido sin costo')).toHaveTextContent(/−\$\s1\.000,00/);
  expect(screen.getByLabelText('Notas sobre ventas sin costo')).toHaveTextContent(/−\$\s23,81/);
});
