import { useMemo } from 'react';

import { parseVoicePhrase, type ParsedPhrase } from '@/domain/capture/voice/parseVoicePhrase';
import { useBooks, useToday } from '@/store/hooks';

export function useParsedPhrase(transcript: string): ParsedPhrase {
  const books = useBooks();
  const today = useToday();
  return useMemo(() => parseVoicePhrase(transcript, today, books), [transcript, today, books]);
}
