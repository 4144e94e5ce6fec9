import { within } from '@testing-library/react-native';

import { buildPaymentRecords } from '../../../test/paymentBooks';
import { openTab, press, renderApp, screen } from '../../../test/renderApp';

test('acceptance check 9: a $10,000 California estimate shows $3,000, $4,000, $0 and $3,000', async () => {
  await renderApp({ records: buildPaymentRecords() });

  await openTab('Taxes');
  await press('Quarterlies');

  const amounts = within(screen.getByLabelText('California installments')).getAllByText(/^\$/);
  expect(amounts.map((amount) => amount.props.children)).toEqual(['$3,000', '$4,000', '$0', '$3,000']);
});
