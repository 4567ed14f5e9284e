import { documentNotesApi } from '@persiana/contracts/documentNotes';
import { documentsApi } from '@persiana/contracts/documents';
import { vatBookApi } from '@persiana/contracts/vatBook';
import { taxSettingsApi } from '@persiana/contracts/taxSettings';
import { defineCommand, defineRoute } from '../../http/route';
import type { ServerModule } from '../../serverModule';
import { authorizeSeriesJob } from './authorization/authorizeSeries';
import { sweepPendingDocumentsJob } from './authorization/sweepPendingDocuments';
import { DOCUMENT_CHECKS } from './checks';
import { discardDocument } from './discardDocument';
import { getDocument } from './getDocument';
import { listDocuments } from './listDocuments';
import { createCreditNote, createDebitNote } from './notes/createNote';
import { emailDocument, emailDocumentJob } from './printouts/emailDocument';
import { getDocumentPdf, getDocumentPrintout } from './printouts/printDocument';
import { retryDocument } from './retryDocument';
import { createSaleDeliveryNote } from './sale/createSaleDeliveryNote';
import { invoiceSale } from './sale/invoiceSale';
import { listSaleDocuments } from './sale/listSaleDocuments';
import { lookupTaxId } from './taxSettings/lookupTaxId';
import { testTaxConnection } from './taxSettings/testTaxConnection';
import { updateTaxSettings } from './taxSettings/updateTaxSettings';
import { exportVatBook, getVatBookTotals, listVatBookEntries } from './vatBook';

export { NEEDS_ATTENTION as DOCUMENT_NEEDS_ATTENTION } from './documentSql';
export { findSaleInvoice } from './findSaleInvoice';
export { getBuyer } from './getBuyer';
export { getDocument };
export { issueDeliveryNote } from './issueDeliveryNote';
export { issueInvoice } from './issueInvoice';
export { issueNumberedDocument } from './issueNumberedDocument';
export { linkDocumentToSale } from './linkDocumentToSale';
export { Document } from './models';
export { issueCreditNote } from './notes/issueNote';
export { postNoteEntries } from './notes/noteEntries';
export { renderDocumentAttachment } from './printouts/printDocument';
export { issueSwapInvoice } from './sale/issueSwapInvoice';
export { voidInvoice } from './voidDocument';

export const documentsModule: ServerModule = {
  routes: [
    defineRoute(documentsApi.listDocuments, listDocuments),
    defineRoute(documentsApi.listSaleDocuments, listSaleDocuments),
    defineRoute(documentsApi.getDocument, getDocument),
    defineRoute(documentsApi.getDocumentPrintout, getDocumentPrintout),
    defineRoute(documentsApi.getDocumentPdf, getDocumentPdf),
    defineCommand(documentsApi.emailDocument, emailDocument),
    defineCommand(documentsApi.retryDocument, retryDocument),
    defineCommand(documentsApi.discardDocument, discardDocument),
    defineCommand(documentsApi.invoiceSale, invoiceSale),
    defineCommand(documentNotesApi.createCreditNote, createCreditNote),
    defineCommand(documentNotesApi.createDebitNote, createDebitNote),
    defineCommand(documentsApi.createSaleDeliveryNote, createSaleDeliveryNote),
    defineRoute(vatBookApi.getVatBookTotals, getVatBookTotals),
    defineRoute(vatBookApi.listVatBookEntries, listVatBookEntries),
    defineRoute(vatBookApi.exportVatBook, exportVatBook),
    defineCommand(taxSettingsApi.updateTaxSettings, updateTaxSettings),
    defineRoute(taxSettingsApi.testTaxConnection, testTaxConnection),
    defineRoute(taxSettingsApi.lookupTaxId, lookupTaxId),
  ],
  jobs: [authorizeSeriesJob, sweepPendingDocumentsJob, emailDocumentJob],
  checks: DOCUMENT_CHECKS,
};
