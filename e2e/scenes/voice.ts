import type { Scene } from '../support/scene';
import type { User } from '../support/user';

async function configureRecognizer(
  user: User,
  values: { phrase?: string; downloadResult?: string },
): Promise<void> {
  await user.page.evaluate(
    `Object.assign(milepenny.standIns.speechRecognizer, ${JSON.stringify(values)}), null`,
  );
}

/** Opens the voice screen, and resolves when the level meter has filled. */
async function sayPhrase(user: User, phrase: string): Promise<void> {
  await configureRecognizer(user, { phrase });
  await user.press('Voice');
  await user.waitForText(phrase || /^Listening/);
  await user.page.waitForTimeout(1500);
}

export const SCENES: Scene[] = [
  {
    query: { scenario: 'empty', speech: 'continuous' },
    async run(user, capture) {
      await sayPhrase(user, '');
      await capture('examples');
      await user.press('Type it instead');
      await capture('typing-empty');
      await user.typeInto('Phrase', 'Chevron 52 gas yesterday');
      await capture('typing');
      await user.press('Close');
      await user.press('Discard changes');
      await sayPhrase(user, 'Starbucks 6.45 client coffee');
      await capture('expense');
      await user.setResult('storage', 'failed');
      await user.press('Stop listening');
      await capture('not-saved');
      await user.setResult('storage', 'success');
      await user.press('Try again');
      await capture('draft');
    },
  },
  {
    query: { scenario: 'photographer', speech: 'continuous' },
    async run(user, capture) {
      await sayPhrase(user, 'Drove from home to Acme Studio and back yesterday for a photo shoot');
      await capture('trip');
      await user.press('Close');
      await sayPhrase(user, 'Got paid $1,500 from Acme');
      await capture('income');
      await user.press('Close');
      await sayPhrase(user, 'Bought supplies at Home Depot');
      await user.press('Stop listening');
      await capture('missing-amount');
    },
  },
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      for (const [result, name, title] of [
        ['denied', 'denied', 'The microphone is off'],
        ['unsupported', 'unsupported', 'Voice isn’t available on this phone'],
        ['noSpeech', 'nothing-heard', 'Didn’t catch that'],
        ['interrupted', 'interrupted', 'Listening was interrupted'],
        ['failed', 'failed', 'Voice stopped working'],
        ['modelMissing', 'model-missing', 'Download English for voice'],
      ] as const) {
        await user.setResult('speech', result);
        await user.press('Voice');
        await user.waitForText(title);
        await capture(name);
        await user.press('Close');
      }
      await user.press('Voice');
      for (const downloadResult of ['failed', 'scheduled']) {
        await configureRecognizer(user, { downloadResult });
        await user.press('Download');
        await capture(`download-${downloadResult}`);
      }
      await user.press('Check again');
      await configureRecognizer(user, { downloadResult: 'slow' });
      await user.press('Download');
      await capture('downloading');
    },
  },
  {
    query: { scenario: 'extreme', speech: 'continuous' },
    async run(user, capture) {
      await sayPhrase(
        user,
        'Paid $99,999,999.99 to Featherstonehaugh Cholmondeley International Scaffolding Partners for equipment rental on December 30th',
      );
      await capture('extreme');
    },
  },
  {
    query: { scenario: 'empty' },
    async run(user, capture) {
      await user.openTab('Settings');
      await user.press(/^Category rules/);
      await capture('rules-empty');
      await user.press('Add a rule');
      await user.press('Save rule');
      await capture('rule-form-errors');
      for (const [keyword, category] of [
        ['Amazon', /^Supplies/],
        ['Featherstonehaugh Cholmondeley International Scaffolding', /^Software/],
      ] as const) {
        await user.typeInto('Words', keyword);
        await user.press(/^Category,/);
        await user.press(category, 'radio');
        await user.press('Save rule');
        await user.press('Add a rule');
      }
      await user.press('Close');
      await capture('rules');
    },
  },
];
