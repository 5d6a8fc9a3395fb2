import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { formatBooked, formatRate } from '@/features/vendor/amounts';
import { shareTextFile } from '@/lib/share-file';
import { DayPicker } from '@/features/vendor/shows/DayPicker';

const mockFiles = new Map();
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(folder, name) {
    this.uri = `${folder}/${name}`;
    this.write = (text) => mockFiles.set(this.uri, text);
  },
}));

test('the offer is written to the cache before the share sheet gets it', async () => {
  isAvailableAsync.mockResolvedValue(true);
  const shared = [];
  shareAsync.mockImplementation((uri, { mimeType }) => shared.push(mockFiles.get(uri), mimeType));
  await shareTextFile('offer.txt', 'Offer for Zoë');
  expect(shared).toEqual(['Offer for Zoë', 'text/plain']);
});

test('a device that cannot share says so', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await expect(shareTextFile('offer.txt', '')).rejects.toThrow("can't share");
});

test("the date picker opens on the show's day and gives back a local day", () => {
  const onChange = jest.fn();
  render(<DayPicker label="Start date" value="2027-03-06" onChange={onChange} />);
  const picker = () => screen.UNSAFE_getByType(DateTimePicker).props;
  const open = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Start date: 6 Mar 2027' }));

  open();
  expect(picker()).toMatchObject({ isVisible: true, date: new Date(2027, 2, 6) });
  act(() => picker().onCancel());
  expect([picker().isVisible, onChange.mock.calls]).toEqual([false, []]);
  open();
  act(() => picker().onConfirm(new Date(2027, 11, 31, 23, 59)));
  expect([picker().isVisible, onChange.mock.calls]).toEqual([false, [['2027-12-31']]]);
});

test('an amount keeps every digit that it has, even in a currency without cents', () => {
  const digitsOf = (amount, currency) => formatBooked(amount, { currency }).replace(/\D/g, '');
  expect([digitsOf(944, 'JPY'), digitsOf(0.5, 'JPY'), digitsOf(4.2, 'HUF')]).toEqual([
    '944',
    '05',
    '420',
  ]);
});

test('a rate is shown to five digits', () => {
  expect([1 / 1.1, 25_432.1].map(formatRate)).toEqual(['0.90909', '25,432']);
});
