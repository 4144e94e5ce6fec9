import { useEffect, useRef, useState } from 'react';

import {
  assertBankFileSize,
  BankFileError,
  type BankFileErrorCode,
} from '@/domain/capture/bank/bankFileError';
import { readBankTable } from '@/domain/capture/bank/bankTable';
import { parseBankCsv, type BankFile } from '@/domain/capture/bank/parseBankCsv';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/hooks';

export interface OpenedFile {
  name: string;
  bytes: Uint8Array;
  parsed: BankFile;
  hasSavedMapping: boolean;
}

export type ReadFailure = BankFileErrorCode | 'unreadable';

type ReadState =
  | { status: 'idle' | 'picking' }
  | { status: 'reading'; name: string; fraction: number }
  | { status: 'failed'; failure: ReadFailure };

/** The progress shown before each step. Decoding takes most of the time and reports none of its own. */
const PROGRESS = { reading: 0.1, decoding: 0.35, parsing: 0.9 };

const RENDER_DELAY_MS = 32;

/** Picks and parses a file. A result that arrives after the screen closes is ignored. */
export function useFileReader(onOpen: (file: OpenedFile) => void): [ReadState, () => Promise<void>] {
  const { documentPicker } = useServices();
  const store = useAppStore();
  const [state, setState] = useState<ReadState>({ status: 'idle' });
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  /** Each step blocks the JavaScript thread, so its progress must render first. */
  async function showProgress(name: string, fraction: number): Promise<void> {
    setState({ status: 'reading', name, fraction });
    await new Promise((resolve) => setTimeout(resolve, RENDER_DELAY_MS));
  }

  async function readFile(): Promise<OpenedFile | null> {
    const document = await documentPicker.pickDocument();
    if (!document) return null;
    const { name } = document;
    assertBankFileSize(document.byteCount);
    await showProgress(name, PROGRESS.reading);
    const bytes = await document.readBytes();
    await showProgress(name, PROGRESS.decoding);
    if (!isMountedRef.current) return null;
    const savedMapping = store.getState().preferences.bankMappings[readBankTable(bytes).layoutKey];
    await showProgress(name, PROGRESS.parsing);
    return {
      name,
      bytes,
      parsed: parseBankCsv(bytes, savedMapping),
      hasSavedMapping: savedMapping !== undefined,
    };
  }

  async function pickFile(): Promise<void> {
    setState({ status: 'picking' });
    try {
      const file = await readFile();
      if (file && isMountedRef.current) onOpen(file);
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', failure: error instanceof BankFileError ? error.code : 'unreadable' });
    }
  }

  return [state, pickFile];
}
