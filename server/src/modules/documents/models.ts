import { DataTypes } from 'sequelize';
import type { Buyer, DocumentKind, DocumentStatus } from '@persiana/domain/documents/document';
import type { DocumentLine } from '@persiana/domain/documents/documentLine';
import type { InvoiceLetter } from '@persiana/domain/tax/invoiceLetter';
import { BusinessOwnedModel, defineBusinessOwnedModel } from '../../db/model';

export class Document extends BusinessOwnedModel<Document> {
  declare branchId: string;
  declare saleId: string | null;
  declare customerId: string | null;
  declare kind: DocumentKind;
  declare letter: InvoiceLetter | null;
  declare status: DocumentStatus;
  declare statusMessage: string | null;
  declare posNumber: number;
  declare number: number | null;
  declare issueDate: string | null;
  declare buyer: Buyer;
  declare lines: DocumentLine[];
  declare total: number;
  declare cae: string | null;
  declare caeDueDate: string | null;
}

defineBusinessOwnedModel(Document, 'documents', {
  branchId: DataTypes.UUID,
  saleId: DataTypes.UUID,
  customerId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  letter: DataTypes.TEXT,
  status: DataTypes.TEXT,
  statusMessage: DataTypes.TEXT,
  posNumber: DataTypes.INTEGER,
  number: DataTypes.INTEGER,
  issueDate: DataTypes.DATEONLY,
  buyer: DataTypes.JSONB,
  lines: DataTypes.JSONB,
  total: DataTypes.BIGINT,
  cae: DataTypes.TEXT,
  caeDueDate: DataTypes.DATEONLY,
});
