import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { BankFile } from '@/domain/capture/bank/parseBankCsv';
import { createReview, type Review } from '@/domain/capture/bank/reviewRows';
import { stringifyCanonically } from '@/domain/hash';
import { approveImport } from '@/store/commands/bankImports';
import { useAppStore } from '@/store/hooks';

import { ColumnsStep } from './ColumnsStep';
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
  onApproved: (importId: string) => void;
  onCancel: () => void;
}

/** Holds one file's review in memory until the user approves it. */
export function ImportSession({ file, onApproved, onCancel }: ImportSessionProps): ReactElement {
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
        onContinue={applyColumns}
        onBack={session ? () => setIsEditingColumns(false) : onCancel}
      />
    );
  }

  const { parsed, review, importId } = session;
  return (
    <>
      <ReviewStep
        fileName={file.name}
        skippedRows={parsed.skippedRows}
        review={review}
        onChange={(updatedReview) => setSession({ ...session, review: updatedReview, isEdited: true })}
        onBack={session.isEdited ? () => setIsConfirmingCancel(true) : onCancel}
        onEditColumns={() => setIsEditingColumns(true)}
        onApprove={() => approveImport(store, parsed, review, importId).then(() => onApproved(importId))}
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
