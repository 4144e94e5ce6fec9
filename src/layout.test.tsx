import { Dimensions, StyleSheet } from 'react-native';

import * as dashboardCard from '@/features/dashboard/TaxSummaryCard';

import { buildExpense } from '../dev/sampleBooks/builders';
import { openTab, press, renderApp, screen, typeInto } from '../test/renderApp';

function setFontScale(fontScale) {
  const window = { ...Dimensions.get('window'), fontScale };
  Dimensions.set({ window, screen: window });
}

/** Returns the direction of the nearest view that contains both elements. */
function getSharedDirection(first, second) {
  let ancestor = first.parent;
  while (ancestor.type !== 'View' || ancestor.findAll((element) => element === second).length === 0)
    ancestor = ancestor.parent;
  return StyleSheet.flatten(ancestor.props.style).flexDirection ?? 'column';
}

describe.each([
  [1.2, 'row'],
  [2, 'column'],
])('at a font scale of %d', (fontScale, expectedDirection) => {
  test(`an entry’s name and amount form a ${expectedDirection}`, async () => {
    setFontScale(fontScale);
    await renderApp({ records: { expenses: [buildExpense()] } });
    await openTab('Ledger');
    expect(getSharedDirection(screen.getByText('Staples'), screen.getByText('$45.00'))).toBe(
      expectedDirection,
    );
  });

  test(`a field’s label and input form a ${expectedDirection}`, async () => {
    setFontScale(fontScale);
    await renderApp();
    await press('Expense');
    const label = screen.getByText('Payee', { includeHiddenElements: true });
    expect(getSharedDirection(label, screen.getByLabelText('Payee'))).toBe(expectedDirection);
  });
});

test('typing in a form does not render the screen beneath it', async () => {
  const renderCard = jest.spyOn(dashboardCard, 'TaxSummaryCard');
  await renderApp();
  await press('Expense');
  const renderCount = renderCard.mock.calls.length;
  await typeInto('Amount', '12.50');
  await typeInto('Payee', 'Staples');
  expect(renderCount).toBeGreaterThan(0);
  expect(renderCard).toHaveBeenCalledTimes(renderCount);
});
