import type { Scene } from '../support/scene';

export const SCENES: Scene[] = [
  {
    query: { scenario: 'driver' },
    async run(user, capture) {
      await user.openTab('Settings');
      await user.press(/^Voice and shortcuts/);
      await capture('help');
      await user.press('Trip', 'tab');
      await capture('help-trips');
      await user.scrollTo('Add the widget');
      await capture('help-widget');
      await user.scrollTo('Ask Siri');
      await capture('help-siri');
      await user.scrollTo('More ways to start');
      await capture('help-more');
    },
  },
  {
    query: { scenario: 'driver', link: 'milepenny://capture/trip' },
    async run(user, capture) {
      await user.typeInto('Miles', '12');
      await capture('trip-link');
      await user.page.evaluate("milepenny.standIns.links.openUrl('milepenny://capture/unknown')");
      await capture('malformed-link-over-form');
    },
  },
  {
    query: { scenario: 'empty', link: 'milepenny://capture/voice?text=Shell%2040%20gas' },
    run: (_user, capture) => capture('siri-draft'),
  },
];
