import { buildTemplate } from '../../../test/buildTemplate';
import { press, renderApp, screen } from '../../../test/renderApp';

test('acceptance check 6: a monthly template due today gives one pending draft and no expense', async () => {
  const template = buildTemplate({ frequency: 'monthly', anchorDate: '2027-01-11' });
  const app = await renderApp({ today: '2027-01-11', records: { templates: [template] } });

  await press(/Drafts to review/);

  expect(screen.getAllByRole('button', { name: 'Confirm Adobe $69.99' })).toHaveLength(1);
  expect(app.listRecords('drafts')).toMatchObject([{ status: 'pending', payload: { date: '2027-01-11' } }]);
  expect(app.listRecords('expenses')).toEqual([]);
});
