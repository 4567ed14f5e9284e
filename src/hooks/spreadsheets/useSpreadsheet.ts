import { useState } from 'react';
import type { Table, TableChoices } from '@persiana/domain/spreadsheets/table';
import type { Worksheet } from '@persiana/domain/spreadsheets/worksheet';
import { describeError } from '@/services/api/ApiError';
import {
  loadSpreadsheet,
  pickFile,
  type SpreadsheetFile,
} from '@/services/spreadsheets/pickSpreadsheet';

export interface LoadedSpreadsheet<Field extends string> {
  file: SpreadsheetFile;
  choices: TableChoices<Field>;
  table: Table<Field>;
}

export interface Spreadsheet<Field extends string> {
  /** Null until a file has been read. */
  loaded: LoadedSpreadsheet<Field> | null;
  isLoading: boolean;
  /** Why the last file or choice was refused. */
  errorMessage: string | null;
  chooseFile(): Promise<void>;
  setChoices(choices: TableChoices<Field>): void;
}

/** Picks a spreadsheet and keeps its table in step with the user's choices. */
export function useSpreadsheet<Field extends string>(
  readTable: (sheets: Worksheet[], choices: TableChoices<Field>) => Table<Field>,
): Spreadsheet<Field> {
  const [loaded, setLoaded] = useState<LoadedSpreadsheet<Field> | null>(null);
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showTable(file: SpreadsheetFile, choices: TableChoices<Field>): void {
    try {
      setLoaded({ file, choices, table: readTable(file.sheets, choices) });
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const asset = await pickFile();
      if (!asset) return;
      setLoaded(null);
      setErrorMessage(null);
      setIsLoading(true);
      showTable(await loadSpreadsheet(asset), {});
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsLoading(false);
    }
  }

  function setChoices(choices: TableChoices<Field>): void {
    if (loaded) showTable(loaded.file, choices);
  }

  return { loaded, isLoading, errorMessage, chooseFile, setChoices };
}
