// The phrases are model-written and model-labelled. None is a device transcript.
// A blank cell is not asserted, except that a blank date is today. "-" is null. `figure` is cents or miles.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { parseVoicePhrase } from './parseVoicePhrase';
import { getScheduleCLine } from '../../ledger/categories';

const TODAY = '2026-09-16';
const fileText = readFileSync(path.join(__dirname, 'labelledPhrases.tsv'), 'utf8');
const rows = Papa.parse(fileText, { header: true, delimiter: '\t', skipEmptyLines: true }).data;

test.each(rows)('$transcript', ({ transcript, kind, date, figure, line, ...labels }) => {
  const phrase = parseVoicePhrase(transcript, TODAY);

  expect(phrase).toMatchObject({ kind, date: date || TODAY });
  if (figure) expect(String((kind === 'trip' ? phrase.miles : phrase.amountCents) ?? '-')).toBe(figure);
  if (line) expect(phrase.categoryId ? getScheduleCLine(phrase.categoryId, 2026) : '-').toBe(line);
  for (const [field, label] of Object.entries(labels)) {
    if (label) expect(phrase[field].toLowerCase()).toContain(label.toLowerCase());
  }
});
