// What an accountant would otherwise have to ask: elections to make, and gaps in the books.
import type { Cell, PacketSource } from './document';
import { getYear } from '../../dates';
import { formatCount, formatDate } from '../../format';
import { computeChecklist } from '../../yearEnd/checklist';

function createNote(text: string, detail: string): Cell[] {
  return [{ text, detail }];
}

function noteYearInProgress({ yearEstimate: { year, projection }, today }: PacketSource): Cell[] {
  if (!projection) return [];
  return createNote(
    `${year} is not over`,
    `Figures are so far, as of ${formatDate(today)}. Depreciation, the home office, wages and the standard deduction count in full.`,
  );
}

function noteBonusElection({ yearEstimate: { year, profile, soFar } }: PacketSource): Cell[] {
  const lives = soFar.depreciation.federal
    .filter(({ asset }) => getYear(asset.placedInService) === year)
    .filter(({ businessBasisCents, electedCents }) => businessBasisCents > electedCents)
    .map(({ asset }) => asset.lifeYears);
  if (profile.usesBonusDepreciation || lives.length === 0) return [];
  const classes = [...new Set(lives)].sort((left, right) => left - right).map((life) => `${life}-year`);
  return createNote(
    'Elect out of bonus depreciation',
    `These figures take none. It applies by default, so attach a section 168(k)(7) election for the ${classes.join(' and ')} property placed in service in ${year}.`,
  );
}

function noteRetiredAssets({ books, yearEstimate: { year } }: PacketSource): Cell[] {
  const assets = [...books.assets.values()].filter(
    ({ retiredOn }) => retiredOn && getYear(retiredOn) === year,
  );
  if (assets.length === 0) return [];
  return createNote(
    `${formatCount(assets.length, 'asset was', 'assets were')} retired`,
    `No gain, loss or recapture is included for: ${assets.map((asset) => asset.name).join('; ')}.`,
  );
}

function noteOpenItems({ books, yearEstimate: { year }, payerTotals, today }: PacketSource): Cell[] {
  const { pendingDraftCount, missingPurposeCount, missingFormCount, vehicleStatus } = computeChecklist(
    books,
    year,
    today,
  );
  const differenceCount = payerTotals.filter((total) => total.differenceCents).length;
  const notes: [count: number, singular: string, plural: string, detail: string][] = [
    [
      pendingDraftCount,
      'draft is not confirmed',
      'drafts are not confirmed',
      'Drafts are in no figure of this packet.',
    ],
    [
      missingPurposeCount,
      'trip has no business purpose',
      'trips have no business purpose',
      'Such trips are counted, and marked “Not recorded” in the mileage log.',
    ],
    [
      missingFormCount,
      'expected Form 1099 is not received',
      'expected Forms 1099 are not received',
      'The income is included in line 1. See Income by payer.',
    ],
    [
      differenceCount,
      'Form 1099 differs from the books',
      'Forms 1099 differ from the books',
      'Line 1 uses the books. See Income by payer.',
    ],
  ];
  const countedNotes = notes.flatMap(([count, singular, plural, detail]) =>
    count > 0 ? createNote(formatCount(count, singular, plural), detail) : [],
  );
  if (vehicleStatus !== 'missing') return countedNotes;
  const vehicleDetail =
    'Ask for the vehicle’s date in service, commuting miles, other miles and personal use.';
  return [...countedNotes, ...createNote('Schedule C, Part IV is incomplete', vehicleDetail)];
}

export function listPreparerNotes(source: PacketSource): Cell[] {
  return [noteYearInProgress, noteBonusElection, noteRetiredAssets, noteOpenItems].flatMap((listNotes) =>
    listNotes(source),
  );
}
