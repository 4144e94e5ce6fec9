import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import type { BankFile } from '@/domain/capture/bank/parseBankCsv';
import { createReview, type Review } from '@/domain/capture/bank/reviewRows';
import { stringifyCanonically } from '@/domain/hash';
import { approveImport } from '@/store/commands/bankImports';
import { useAppStore } from '@/store/hooks';

import { ColumnsStep } from './ColumnsStep';
import { ReviewFooter, type SaveStatus } from './ReviewFooter';
import { ReviewStep } from './ReviewStep';
import type { OpenedFile } from './useFileReader';

interface Session {
  parsed: BankFile;
  review: Review;
  importId: string;
  isEdited: boolean;
}

interface ImportSessionProps {
  file: OpenedFile;
  guard: ReturnType<typeof useDoubleTapGuard>;
  onApproved: (importId: string) => void;
  onCancel: () => void;
}

/** Holds one file's review in memory until the user approves it. */
export function ImportSession({ file, guard, onApproved, onCancel }: ImportSessionProps): ReactElement {
  const store = useAppStore();

  function createSession(parsed: BankFile): Session {
    const review = createReview(parsed, store.getState().books);
    return { parsed, review, importId: `${review.fileDigest}-${store.services.createId()}`, isEdited: false };
  }

  const skipsColumns =
    file.hasSavedMapping && file.parsed.questions.length === 0 && file.parsed.rows.length > 0;
  const [session, setSession] = useState(() => (skipsColumns ? createSession(file.parsed) : null));
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const [saveStatus, setSaveStatus] = useState<SaveStatus>('idle');

  async function approve({ parsed, review, importId }: Session): Promise<void> {
    setSaveStatus('saving');
    try {
      await approveImport(store, parsed, review, importId);
      onApproved(importId);
    } catch {
      setSaveStatus('failed');
    }
  }

  function applyColumns(parsed: BankFile): void {
    const isUnchanged =
      stringifyCanonically(parsed.mapping) === stringifyCanonically(session?.parsed.mapping);
    if (!isUnchanged) setSession(createSession(parsed));
    setIsEditingColumns(false);
  }

  if (!session || isEditingColumns) {
    return (
      <ColumnsStep
        file={file}
        initialParsed={session?.parsed ?? file.parsed}
        initialQuestions={session ? [] : file.parsed.questions}
        hasEdits={session?.isEdited ?? false}
        onContinue={(parsed) => guard(() => applyColumns(parsed))}
        onBack={session ? () => setIsEditingColumns(false) : onCancel}
      />
    );
  }

  const { parsed, review } = session;
  const cancel = session.isEdited ? () => setIsConfirmingCancel(true) : onCancel;
  return (
    <>
      <ReviewStep
        fileName={file.name}
        skippedRows={parsed.skippedRows}
        review={review}
        onChange={(updatedReview) => setSession({ ...session, review: updatedReview, isEdited: true })}
        onBack={cancel}
        onEditColumns={() => setIsEditingColumns(true)}
        footer={
          <ReviewFooter
            selectedCount={review.rows.filter((row) => row.isSelected).length}
            saveStatus={saveStatus}
            onApprove={() => guard(() => approve(session))}
            onCancel={() => guard(cancel)}
          />
        }
      />
      {isConfirmingCancel && (
        <ConfirmSheet
          title="Leave this import?"
          message="Nothing has been imported yet, and your choices won’t be kept."
          confirmLabel="Leave import"
          cancelLabel="Keep reviewing"
          isDestructive
          onConfirm={onCancel}
          onClose={() => setIsConfirmingCancel(false)}
        />
      )}
    </>
  );
}
