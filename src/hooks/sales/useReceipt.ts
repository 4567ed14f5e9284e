import { salesApi } from '@persiana/contracts/sales';
import { toSeller } from '@persiana/domain/documents/seller';
import type { Receipt } from '@persiana/domain/sales/receipt';
import { renderReceipt, type PrintableSale } from '@persiana/domain/sales/renderReceipt';
import { selectInvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { printPrintout, sharePrintout } from '@/services/files/printouts';
import { getImageUrl } from '@/services/images/getImageUrl';
import { useTicketWidthStore } from '@/stores/useTicketWidthStore';
import { useAction } from '../useAction';
import { useApiQuery } from '../useApiQuery';
import { useWorkspace, type Workspace } from '../useWorkspace';

function buildPendingInvoice(
  { business, branch }: Pick<Workspace, 'business' | 'branch'>,
  receipt: Receipt,
): PrintableSale['invoice'] {
  if (!receipt.issuesInvoice || receipt.total === 0) return null;
  return {
    kind: 'invoice',
    letter: selectInvoiceLetter(business, receipt.buyer.vatCondition),
    status: 'pending',
    posNumber: branch.posNumber,
    number: null,
    issueDate: null,
    cae: null,
    caeDueDate: null,
    seller: null,
    total: receipt.total,
  };
}

/** Prints or shares the server's copy of a sale, or the device's own until that one has loaded. */
export function useReceipt(receipt: Receipt, isUnsynced = false) {
  const { business, branches, branch: currentBranch } = useWorkspace();
  const branch = branches.find(({ id }) => id === receipt.branchId) ?? currentBranch;
  const widthMm = useTicketWidthStore((state) => state.widthMm);
  const { data: sale } = useApiQuery(
    salesApi.getSale,
    { saleId: receipt.id },
    { enabled: !isUnsynced },
  );

  function renderPrintout() {
    const printableSale = sale
      ? { ...sale, logoUrl: business.logoImageId && getImageUrl(business.logoImageId, 'medium') }
      : { ...receipt, invoice: buildPendingInvoice({ business, branch }, receipt), isUnsynced };
    return renderReceipt(printableSale, toSeller(business, branch), widthMm);
  }

  const print = useAction(() => printPrintout(renderPrintout()));
  const share = useAction(() => sharePrintout(renderPrintout()));
  return { sale, print, share };
}
