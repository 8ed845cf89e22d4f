import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import '@/i18n';

jest.mock('react-native-safe-area-context', () => ({
  useSafeAreaInsets: () => ({ top: 47, bottom: 34 }),
}));

const renderSheet = (sheet) => render(sheet, { wrapper: BottomSheetModalProvider });
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
const pressBackButton = () => addBackListener.mock.lastCall[1]();

it('closes on the back button instead of leaving the screen', () => {
  const onClose = jest.fn();
  renderSheet(<Sheet title="Menu" onClose={onClose} />);

  const isHandled = pressBackButton();

  expect([isHandled, onClose.mock.calls.length]).toEqual([true, 1]);
});

it('ignores the back button when it is not dismissible', () => {
  const onClose = jest.fn();
  renderSheet(<Sheet title="Key" isDismissible={false} onClose={onClose} />);

  pressBackButton();

  expect(onClose).not.toHaveBeenCalled();
});

it("ignores the screen reader's escape gesture when it is not dismissible", () => {
  const onClose = jest.fn();
  renderSheet(<Sheet title="Key" isDismissible={false} onClose={onClose} />);

  fireEvent(screen.getByLabelText('Key'), 'accessibilityEscape');

  expect(onClose).not.toHaveBeenCalled();
});

it('keeps its content above the home indicator', () => {
  renderSheet(<Sheet title="Menu" onClose={() => {}} />);

  expect(screen.getByLabelText('Menu')).toHaveStyle({ paddingBottom: 50 });
});
