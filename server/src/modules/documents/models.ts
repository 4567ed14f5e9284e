import { DataTypes } from 'sequelize';
import type { Buyer, DocumentKind, DocumentStatus } from '@persiana/domain/documents/document';
import type { DocumentLine } from '@persiana/domain/documents/documentLine';
import type { InvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Document extends BusinessOwnedModel<Document> {
  declare branchId: string;
  declare saleId: string | null;
  declare customerId: string | null;
  declare relatedId: string | null;
  declare sourceId: string | null;
  declare kind: DocumentKind;
  declare letter: InvoiceLetter | null;
  declare status: DocumentStatus;
  declare statusMessage: string | null;
  declare rejectionCode: number | null;
  declare posNumber: number;
  declare number: number | null;
  declare buyer: Buyer;
  declare lines: DocumentLine[];
  declare total: number;
  declare validUntil: string | null;
}

defineBusinessOwnedModel(Document, 'documents', {
  branchId: DataTypes.UUID,
  saleId: DataTypes.UUID,
  customerId: DataTypes.UUID,
  relatedId: DataTypes.UUID,
  sourceId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  letter: DataTypes.TEXT,
  status: DataTypes.TEXT,
  statusMessage: DataTypes.TEXT,
  rejectionCode: DataTypes.INTEGER,
  posNumber: DataTypes.INTEGER,
  number: DataTypes.INTEGER,
  buyer: DataTypes.JSONB,
  lines: DataTypes.JSONB,
  total: DataTypes.BIGINT,
  validUntil: DataTypes.DATEONLY,
});
