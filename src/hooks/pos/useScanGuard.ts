import { useRef } from 'react';
import { findScan, type ScanFieldKind, type TextEdit } from '@persiana/domain/pos/findScan';
import { useScanTargetStore } from '@/stores/useScanTargetStore';

/** Within this time a field's rendered text can lag behind the text in its last event. */
const EDIT_HISTORY_TIMEOUT_MS = 2000;

interface UndoableEdit extends TextEdit {
  undo(textBefore: string): void;
}

/** Takes a scan out of a field and reports it. It does nothing on a screen with no `ScanTarget`. */
export function useScanGuard(kind: ScanFieldKind) {
  const target = useScanTargetStore((state) => state.target);
  const editsRef = useRef<UndoableEdit[]>([]);

  /** `undo` is called if this edit turns out to start a scan. */
  function recordEdit(text: string, renderedText: string, undo: UndoableEdit['undo']): void {
    if (!target) return;
    const time = Date.now();
    const lastEdit = editsRef.current.at(-1);
    const isRecent = lastEdit !== undefined && time - lastEdit.time <= EDIT_HISTORY_TIMEOUT_MS;
    const edit = { time, textBefore: isRecent ? lastEdit.text : renderedText, text, undo };
    editsRef.current = isRecent ? [...editsRef.current, edit] : [edit];
  }

  /** Handles the field's Enter. `onSubmit` runs unless that key ended a scan. */
  function handleEnter(onSubmit?: () => unknown): void {
    const edits = editsRef.current;
    editsRef.current = [];
    const scan = target && findScan(edits, { kind, isProductCode: target.isProductCode });
    if (!scan) return void onSubmit?.();
    scan.firstEdit.undo(scan.firstEdit.textBefore);
    target.onScan(scan.code, kind);
  }

  return { isActive: target !== null, recordEdit, handleEnter };
}
