import { fireEvent, screen, within } from '@testing-library/react-native';

import { deleteCategory } from '@/lib/actions/categories';
import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';

import { button, choose, rows, startApp, tap, tile, toast, type, wait } from '../support/phone';
import { dog, event, exportFile, MEAL, MOCHI, reminder, TWO_DOGS, WALK } from '../support/records';

const tileNames = () => screen.getAllByTestId(/^tile-/).map(({ props }) => props.testID.slice(5));

describe('dogs', () => {
  test.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('the name %j gets a message and stays as typed', async (name, message) => {
    await startApp();
    await type('Name', name);
    await tap(screen.getByTestId('onboarding-done'));
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  });

  test('a second dog is added and selected, but not with a birth date in the future', async () => {
    await startApp({ file: exportFile(), path: '/dog' });
    await type('Name', 'Mochi');
    await tap(button('Add birth date'));
    await choose('Year', '2027');
    await tap(button('Save'));
    expect(screen.getByText("Birth date can't be in the future.")).toBeOnTheScreen();
    await choose('Year', '2025');
    await tap(button('Save'));
    expect(button('Mochi, switch dog')).toBeOnTheScreen();
    expect(screen.getByText('13 months old')).toBeOnTheScreen();
  });

  test('archiving the selected dog selects another and keeps its events, but the last one stays', async () => {
    await startApp({
      file: exportFile({ dogs: TWO_DOGS, events: [event(MEAL, '2027-01-06T08:00-05:00')] }),
      path: '/dogs',
    });
    await tap(button('Archive Biscuit'));
    await tap(button('Archive Mochi'));
    expect(toast()).toHaveTextContent(/only active dog/);
    await tap(button('Back'));
    await tap(button('Mochi, switch dog'));
    expect(screen.queryByRole('radio', { name: 'Biscuit' })).toBeNull();
    expect(await rows('SELECT * FROM events')).toHaveLength(1);
  });

  test('unarchiving checks the free limit', async () => {
    await startApp({
      file: exportFile({ dogs: [...TWO_DOGS, dog({ id: 'otis', name: 'Otis', archived: true })] }),
      path: '/dogs',
    });
    await tap(button('Unarchive Otis'));
    await tap(button('Buy'));
    await tap(button('Unarchive Otis'));
    expect(await rows('SELECT * FROM dogs WHERE archived')).toEqual([]);
  });

  test('a link to the add page checks the free limit too', async () => {
    await startApp({ file: exportFile({ dogs: TWO_DOGS }), path: '/dog' });
    expect(screen.getByTestId('paywall')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('a new one gets a tile, unless its name is taken', async () => {
    await startApp({ file: exportFile(), path: '/category' });
    await type('Name', ' meal ');
    await tap(button('Save'));
    expect(screen.getByText('There is already a category with this name.')).toBeOnTheScreen();
    await type('Name', 'Pad');
    await tap(screen.getByRole('radio', { name: 'toilet' }));
    await tap(screen.getByRole('radio', { name: 'plum' }));
    fireEvent(screen.getByLabelText('Potty category'), 'valueChange', true);
    await wait();
    await tap(button('Save'));
    await tap(tile('Pad'));
    expect(toast()).toHaveTextContent(/SuccessAccident/);
    expect(await rows(`SELECT icon, color FROM categories WHERE name = 'Pad'`)).toEqual([
      { icon: 'toilet', color: '#63095A' },
    ]);
  });

  test('hiding and moving change the tiles', async () => {
    await startApp({ file: exportFile(), path: '/categories' });
    await tap(button('Hide Water'));
    await tap(button('Hide Nap'));
    await tap(button('Unhide Nap'));
    await tap(button('Reorder with buttons'));
    expect(button('Move Potty up')).toBeDisabled();
    await tap(button('Move Potty down'));
    await tap(button('Move Play up'));
    await tap(button('Back'));
    expect(tileNames()).toEqual(['Meal', 'Potty', 'Medication', 'Walk', 'Training', 'Play', 'Nap']);
  });

  test('one with events, even an archived dog’s, can’t be deleted', async () => {
    const events = [event(WALK, '2027-01-06T08:00-05:00', { dogId: MOCHI })];
    await startApp({
      file: exportFile({ dogs: [dog(), { ...TWO_DOGS[1], archived: true }], events }),
      path: `/category?id=${WALK}`,
    });
    expect(
      screen.getByText('It has 1 event, so it can be hidden but not deleted.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).toBeNull();
    await expect(deleteCategory(WALK)).rejects.toThrow('can be hidden');
  });

  test('deleting one asks, then deletes the reminders that use or follow it', async () => {
    const reminders = [
      reminder({ categoryId: WALK }),
      reminder({ triggerCategoryId: WALK }),
      reminder({ title: 'Stays' }),
    ];
    await startApp({ file: exportFile({ reminders }), path: `/category?id=${WALK}` });
    await tap(button('Delete'));
    expect(screen.getByTestId('dialog')).toHaveTextContent(/Its 2 reminders will be deleted too/);
    await tap(within(screen.getByTestId('dialog')).getByText('Delete'));
    expect(tileNames()).not.toContain('Walk');
    expect(await rows('SELECT title FROM reminders')).toEqual([{ title: 'Stays' }]);
  });

  test('an unknown icon is kept, and drawn as the default one', async () => {
    await startApp({
      file: exportFile({
        categories: [{ ...DEFAULT_CATEGORIES[0], icon: 'constructor', color: '#ffff00' }],
      }),
    });
    expect(tile('Potty').findByProps({ color: '#846900' }).props.icon.displayName).toBe('PawPrint');
  });
});

test.each([
  [390, 1, 3],
  [390, 1.35, 2],
  [390, 2, 2],
  [320, 1, 2],
  [320, 2, 2],
])('at %i pt and text scale %d the tiles take %i columns', async (width, fontScale, columns) => {
  await startApp({ file: exportFile(), width, fontScale });
  let cell = tile('Potty');
  while (!JSON.stringify(cell.props.style ?? '').includes('%')) cell = cell.parent;
  expect(cell.props.style).toContainEqual({ width: `${100 / columns}%` });
});
