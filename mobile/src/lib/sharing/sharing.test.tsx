import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { subscription } from '@/lib/billing/premium';
import { phone } from '@/lib/this-phone';
import { renderApp, seedFamily } from '../../../test/render-app';
import { shareFile } from './share-file';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const SLOW = { timeout: 60_000 };

async function logPee() {
  const [dog] = await seedFamily();
  const now = phone.log.now();
  const facts = { dogId: dog.id, type: 'pee', outcome: 'outside', spotId: null, note: 'Très bien', occurredAt: now };
  const record = { ...facts, id: 'pee', serial: null, loggedBy: 'Sam', updatedAt: now, deleted: false };
  await phone.log.change(({ outbox }) => outbox.add({ kind: 'entry', record }));
}

test("Share today hands the day's text to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await logPee();
  renderApp('/history');
  await screen.findByTestId('history-row', {}, SLOW);
  fireEvent.press(screen.getByText('Share today'));
  const message = expect.stringMatching(
    /^Biscuit – .*\n\d\d:\d\d Pee – outside \(Sam\): Très bien\nNext break: \d\d:\d\d/,
  );
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }), SLOW);
});

test('Export shares a CSV file from the cache, and shows why when the sheet fails', async () => {
  await logPee();
  await subscription.purchase();
  renderApp('/export');
  shareAsync.mockRejectedValueOnce(new Error('No app can take this file'));
  fireEvent.press(await screen.findByText('Export CSV', {}, SLOW));
  await screen.findByText('No app can take this file', {}, SLOW);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/export\/potty-log-.*\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(await new File(uri).text()).toContain('Biscuit,pee,outside,,Très bien,Sam');
});

test('an export removes the one before it', async () => {
  const json = { mimeType: 'application/json', uti: 'public.json', parts: [new TextEncoder().encode('[]')] };
  await shareFile({ ...json, name: 'first.json' }, async () => {});
  await shareFile({ ...json, name: 'second.json' }, async () => {});
  expect(shareAsync.mock.calls.slice(-2).map(([uri]) => new File(uri).exists)).toEqual([false, true]);
});

test("Import reads the picker's copy of a file, and saves it only when told to", async () => {
  await seedFamily();
  const copy = new File(Paths.cache, 'picked.csv');
  copy.write('\uFEFFdate;time;type;note\n2020-06-10;7:05 PM;Meal;Crème 🐶');
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name: 'June.csv', uri: copy.uri }] });
  renderApp('/import');
  fireEvent.press(await screen.findByText('Choose file', {}, SLOW));
  await waitFor(() => expect(getDocumentAsync).toHaveBeenCalledTimes(1), SLOW);
  fireEvent.press(screen.getByText('Choose file'));
  await screen.findByText('1 entry to add', {}, SLOW);
  expect(await phone.log.read({ types: ['meal'] })).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  await screen.findByText('Imported 1 entry.', {}, SLOW);
  expect(await phone.log.read({ types: ['meal'] })).toMatchObject([{ note: 'Crème 🐶' }]);
});
