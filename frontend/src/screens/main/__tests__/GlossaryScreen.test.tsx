import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';
import { MAX_GLOSSARY_ENTRIES } from '../../../config/limits';
import { selectGlossary } from '../../../store/profile/selectors';
import type { GlossaryEntry } from '../../../types/profile';

const ENTRY = { id: 'entry', term: 'MOQ', translations: { zh: '最小起订量' } };

beforeEach(() => jest.useFakeTimers());

async function openGlossary(glossary: GlossaryEntry[] = []) {
  const app = await renderSignedInApp({ profile: { glossary } });
  await openTab('Settings');
  await pressButton(/^Glossary, /);
  return app;
}

async function typeNewTerm(term: string) {
  await pressButton('Add a term');
  await fillField('Name or term', term);
}

it('lists an added term with its translation', async () => {
  await openGlossary();
  await typeNewTerm('Hải Phòng');
  await fillField('中文', '海防');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Hải Phòng, 海防' })).toBeOnTheScreen();
});

it('removes a translation that is cleared', async () => {
  const { store } = await openGlossary([ENTRY]);
  await pressButton(/^MOQ/);
  await fillField('中文', '');
  await pressButton('Save');
  expect(selectGlossary(store.getState())).toEqual([{ ...ENTRY, translations: {} }]);
});

it('deletes a term after confirmation', async () => {
  await openGlossary([ENTRY]);
  await pressButton('Delete MOQ');
  await pressButton('Delete');
  expect(await screen.findByText('No terms yet')).toBeOnTheScreen();
});

it.each([
  [' ', 'Enter a name or a term'],
  ['a'.repeat(61), 'Use at most 60 characters'],
  ['moq', 'This term is already in your glossary.'],
])('rejects the term "%s"', async (term, expectedText) => {
  await openGlossary([ENTRY]);
  await typeNewTerm(term);
  await pressButton('Save');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the typed term when the write fails', async () => {
  const { services } = await openGlossary();
  await typeNewTerm('FOB');
  services.keyValueStore.isFull = true;
  await pressButton('Save');
  await screen.findByText(/Couldn’t save to this phone/);
  expect(screen.getByLabelText('Name or term')).toHaveDisplayValue('FOB');
});

it('keeps the typed term when discarding is declined', async () => {
  await openGlossary();
  await typeNewTerm('FOB');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name or term')).toHaveDisplayValue('FOB');
});

it('disables adding at the limit', async () => {
  await openGlossary(
    Array.from({ length: MAX_GLOSSARY_ENTRIES }, (_, index) => ({
      id: `entry-${index}`,
      term: `term ${index}`,
      translations: {},
    })),
  );
  expect(await screen.findByRole('button', { name: 'Add a term' })).toBeDisabled();
});
