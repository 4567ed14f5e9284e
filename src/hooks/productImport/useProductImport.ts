import { useState } from 'react';
import {
  productImportApi,
  type ImportPreview,
  type ImportTotals,
} from '@persiana/contracts/productImport';
import { splitIntoBatches } from '@persiana/domain/productImport/batches';
import type { ImportedProduct } from '@persiana/domain/productImport/importedProduct';
import { describeError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { generateId } from '@/services/generateId';
import { useSendCommand } from '../useSendCommand';
import { useWorkspace } from '../useWorkspace';

const PROGRESS_POLL_INTERVAL_MS = 700;

interface ImportProgress {
  phase: 'uploading' | 'comparing' | 'committing';
  /** From 0 to 1. Absent when it is not known. */
  fraction?: number;
}

export interface StagedImport {
  importId: string;
  /** The branch that receives the stock, even if the user moves to another before committing. */
  branchName: string;
  preview: ImportPreview;
  /** Undefined until the user answers. */
  acceptsRenames?: boolean;
}

export type ProductImportFlow = ReturnType<typeof useProductImport>;

/** The server's side of an import: stage the products, preview their effect, and commit. */
export function useProductImport() {
  const { branch } = useWorkspace();
  const sendCommit = useSendCommand(productImportApi.commitProductImport);
  const [staged, setStaged] = useState<StagedImport | null>(null);
  const [totals, setTotals] = useState<ImportTotals | null>(null);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runStep(step: () => Promise<void>): Promise<void> {
    setErrorMessage(null);
    try {
      await step();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setProgress(null);
    }
  }

  async function loadPreview(request: Omit<StagedImport, 'preview'>): Promise<void> {
    const { importId, acceptsRenames } = request;
    setProgress({ phase: 'comparing' });
    const preview = await callApi(productImportApi.previewProductImport, {
      importId,
      acceptsRenames,
    });
    setStaged({ ...request, preview });
  }

  async function stageProducts(allProducts: ImportedProduct[]): Promise<void> {
    setProgress({ phase: 'uploading', fraction: 0 });
    const batches = splitIntoBatches(allProducts);
    const { id: importId } = await callApi(productImportApi.startProductImport, {
      commandId: generateId(),
      branchId: branch.id,
      batchCount: batches.length,
    });
    for (const [batchIndex, products] of batches.entries()) {
      await callApi(productImportApi.uploadProductImportBatch, { importId, batchIndex, products });
      setProgress({ phase: 'uploading', fraction: (batchIndex + 1) / batches.length });
    }
    await loadPreview({ importId, branchName: branch.name });
  }

  async function refreshProgress(importId: string): Promise<void> {
    // The commit's own request reports a failure.
    const reply = await callApi(productImportApi.getProductImportProgress, { importId }).catch(
      () => null,
    );
    if (!reply) return;
    const fraction = reply.appliedBatchCount / reply.batchCount;
    setProgress((current) => current && { ...current, fraction });
  }

  async function commitImport({ importId, acceptsRenames }: StagedImport): Promise<void> {
    setProgress({ phase: 'committing', fraction: 0 });
    const timer = setInterval(() => void refreshProgress(importId), PROGRESS_POLL_INTERVAL_MS);
    try {
      setTotals(await sendCommit({ importId, acceptsRenames }));
    } finally {
      clearInterval(timer);
    }
  }

  return {
    staged,
    totals,
    progress,
    errorMessage,
    stageProducts: (products: ImportedProduct[]) => runStep(() => stageProducts(products)),
    answerRenames: (stagedImport: StagedImport, acceptsRenames: boolean) =>
      runStep(() => loadPreview({ ...stagedImport, acceptsRenames })),
    commitImport: (stagedImport: StagedImport) => runStep(() => commitImport(stagedImport)),
    discardStaged() {
      setStaged(null);
      setErrorMessage(null);
    },
  };
}
