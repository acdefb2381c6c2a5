import { screen } from '@testing-library/react-native';

import { button, comeBackAt, startApp, tap, tile } from '../../support/phone';
import { exportFile } from '../../support/records';

test('11. Year in Review', async () => {
  await startApp({ file: exportFile(), now: '2027-01-04T09:00-05:00' });
  await tap(tile('Meal'));
  await comeBackAt('2027-01-05T09:00-05:00');
  await tap(tile('Meal'));
  await tap(tile('Walk'));
  await comeBackAt('2027-01-06T09:00-05:00');
  await tap(tile('Meal'));

  await tap(button('Menu'));
  await tap(button('Year in Review'));
  expect(screen.getByTestId('year-total')).toHaveTextContent('4');
  expect(screen.getByTestId('year-top')).toHaveTextContent('Meal3Walk1');
  expect(screen.getByTestId('year-busiest')).toHaveTextContent('Jan 5');
  expect(screen.getByTestId('year-streak')).toHaveTextContent('3 days');
});
