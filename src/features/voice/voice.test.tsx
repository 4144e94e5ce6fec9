import { act } from '@testing-library/react-native';

import { createKeywordRule } from '@/domain/ledger/keywordRules';

import { buildExpense } from '../../../dev/sampleBooks/builders';
import { advanceTime, openTab, press, renderApp, screen, typeInto } from '../../../test/renderApp';

const PHRASE_DURATION_MS = 4000;
const FULL_COUNTER = { id: '2027-01', expensesConfirmed: 0, voiceCaptures: 5 };

function createVoiceUrl(text) {
  return `milepenny://capture/voice?text=${encodeURIComponent(text)}`;
}

async function recordPhrase(speech, options = {}) {
  const app = await renderApp({ ...options, results: { speech } });
  await press('Voice');
  await advanceTime(PHRASE_DURATION_MS);
  return app;
}

function listWrittenRecords(app) {
  return [...app.listRecords('drafts'), ...app.listRecords('counters')];
}

describe('recording', () => {
  test('shows the live fields and the remaining count, and closing it writes nothing', async () => {
    const app = await recordPhrase('continuous', {
      records: { expenses: [buildExpense({ payee: 'Rosa’s' })] },
    });

    expect(screen.getByLabelText('Amount, $6.45')).toBeOnTheScreen();
    expect(screen.getByText('Listening · 5 free voice captures left this month')).toBeOnTheScreen();
    expect(app.services.speechRecognizer.latestHints).toEqual(['Rosa’s']);
    await press('Close');

    expect(app.services.speechRecognizer.isRecording).toBe(false);
    expect(listWrittenRecords(app)).toEqual([]);
  });

  test('a failed write keeps the transcript for a retry', async () => {
    const app = await recordPhrase('continuous');
    app.results.storage = 'failed';
    await press('Stop listening');
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByText('Starbucks 6.45 client coffee')).toBeOnTheScreen();

    app.results.storage = 'success';
    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Drafts' })).toBeOnTheScreen();
    expect(listWrittenRecords(app)).toMatchObject([{ source: 'voice' }, { voiceCaptures: 1 }]);
  });

  test('silence is not counted, and can be retried', async () => {
    const app = await recordPhrase('noSpeech');
    expect(listWrittenRecords(app)).toEqual([]);

    app.results.speech = 'success';
    await press('Try again');
    await advanceTime(PHRASE_DURATION_MS);

    expect(app.listRecords('drafts')).toHaveLength(1);
  });

  test('moving to the background closes the microphone and keeps the words for typing', async () => {
    const app = await recordPhrase('continuous');

    await app.setAppState('background');
    expect(app.services.speechRecognizer.isRecording).toBe(false);
    expect(listWrittenRecords(app)).toEqual([]);
    await press('Finish by typing');

    expect(screen.getByLabelText('Phrase')).toHaveDisplayValue('Starbucks 6.45 client coffee');
  });

  test('a screen opened above it closes the microphone', async () => {
    const app = await recordPhrase('continuous');

    act(() => app.services.links.openUrl('milepenny://capture/trip'));
    await advanceTime();

    expect(app.services.speechRecognizer.isRecording).toBe(false);
  });

  test('a denied microphone links to the system settings and the manual form', async () => {
    const app = await recordPhrase('denied');

    await press('Open Settings');
    await press('Use the expense form');

    expect(app.services.system.openSettingsCount).toBe(1);
    expect(screen.getByRole('button', { name: 'Save expense' })).toBeOnTheScreen();
  });

  test('without on-device recognition, a typed phrase uses the same parser', async () => {
    const app = await recordPhrase('unsupported');

    await press('Type it instead');
    await typeInto('Phrase', 'drove to Oakland 15 miles each way');
    await press('Make a draft');

    expect(screen.getByRole('heading', { name: 'Drafts' })).toBeOnTheScreen();
    expect(app.listRecords('drafts')).toMatchObject([{ kind: 'trip', payload: { miles: 30 } }]);
  });

  test('starts once the missing model is downloaded', async () => {
    const app = await recordPhrase('modelMissing');

    await press('Download');

    expect(app.services.speechRecognizer.isRecording).toBe(true);
  });

  test('never starts at the free limit', async () => {
    const app = await recordPhrase('success', { records: { counters: [FULL_COUNTER] } });

    expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
    expect(app.services.speechRecognizer.latestHints).toBeNull();
  });
});

describe('a link’s text', () => {
  test('becomes a draft without recording, and its missing amount is marked', async () => {
    const app = await renderApp({ initialUrl: createVoiceUrl('gas at Chevron') });

    expect(screen.getByText('Needs an amount')).toBeOnTheScreen();
    expect(app.services.speechRecognizer.latestHints).toBeNull();
  });

  test('waits at the free limit and is captured after a purchase', async () => {
    const app = await renderApp({
      records: { counters: [FULL_COUNTER] },
      initialUrl: createVoiceUrl('Shell $40'),
    });
    expect(app.listRecords('drafts')).toEqual([]);

    await press(/^Subscribe|^Continue|^Start/);
    await advanceTime();

    expect(app.listRecords('drafts')).toMatchObject([{ sourceText: 'Shell $40' }]);
  });
});

describe('category rules', () => {
  async function openRules(keywordRules) {
    const app = await renderApp({ records: { keywordRules } });
    await openTab('Settings');
    await press(/^Category rules/);
    return app;
  }

  test('a new rule needs words that no other rule has', async () => {
    const app = await openRules([createKeywordRule('Lowe’s', 'tools')]);
    await press('Add a rule');
    await press(/^Category,/);
    await press(/^Supplies/, 'radio');
    await typeInto('Words', 'LOWES');
    expect(screen.getByText('You already have a rule for these words.')).toBeOnTheScreen();

    await typeInto('Words', 'film');
    await press('Save rule');

    expect(screen.getByRole('button', { name: 'film, Supplies' })).toBeOnTheScreen();
    expect(app.listRecords('keywordRules')).toHaveLength(2);
  });

  test('changing a rule’s words replaces it', async () => {
    const app = await openRules([createKeywordRule('Amazon', 'tools')]);

    await press(/^Amazon, Tools/);
    await typeInto('Words', 'eBay');
    await press('Save rule');

    expect(app.listRecords('keywordRules')).toMatchObject([{ keyword: 'eBay', categoryId: 'tools' }]);
  });

  test('a deletion can be undone', async () => {
    const app = await openRules([createKeywordRule('Amazon', 'tools')]);

    await press('Delete rule for Amazon');
    expect(screen.getByText('No rules yet')).toBeOnTheScreen();
    await press('Undo');

    expect(app.listRecords('keywordRules')).toMatchObject([{ keyword: 'Amazon' }]);
  });
});
