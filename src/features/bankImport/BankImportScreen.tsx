import { useState, type ReactElement } from 'react';

import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';

import { ImportResultStep } from './ImportResultStep';
import { ImportSession } from './ImportSession';
import { StartStep } from './StartStep';
import type { OpenedFile } from './useFileReader';

type Step = { name: 'start' } | { name: 'file'; file: OpenedFile } | { name: 'result'; importId: string };

/** The steps share one route, because a file's rows are too large for navigation state. */
export function BankImportScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'start' });
  // Each step's main button appears where the previous one was, so one guard covers all of them.
  const guard = useDoubleTapGuard();
  const showStart = (): void => setStep({ name: 'start' });
  const showResult = (importId: string): void => setStep({ name: 'result', importId });

  switch (step.name) {
    case 'start':
      return <StartStep onOpenFile={(file) => setStep({ name: 'file', file })} onOpenImport={showResult} />;
    case 'file':
      return <ImportSession file={step.file} guard={guard} onApproved={showResult} onCancel={showStart} />;
    case 'result':
      return <ImportResultStep importId={step.importId} guard={guard} onRestart={showStart} />;
  }
}
