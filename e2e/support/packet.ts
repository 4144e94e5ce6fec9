import { createPacket } from '@/domain/export/packet/createPacket';
import { renderHtml } from '@/domain/export/packet/renderHtml';
import { createBooks } from '@/domain/ledger/books';

import type { Sample } from '../../dev/sampleBooks/sample';

export function renderSamplePacket({ records, preferences }: Sample, year = 2026): string {
  const names = [preferences?.businessName ?? '', preferences?.ownerName ?? ''];
  return renderHtml(createPacket(createBooks(records), year, '2027-01-11', names));
}
