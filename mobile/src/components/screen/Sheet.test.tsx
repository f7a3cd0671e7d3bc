import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { advanceTime, pressControl, services } from '../../../test/testApp';
import { ServicesContext } from '../../context/ServicesContext';
import { Sheet } from './Sheet';

const onClose = jest.fn();

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <NavigationContainer>
          <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
        </NavigationContainer>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

async function renderSheet(props = {}) {
  render(<Sheet title="Filters" onClose={onClose} {...props} />, { wrapper: Providers });
  await advanceTime();
}

it('calls onClose from its Close button', async () => {
  await renderSheet();

  await pressControl('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open when the user declines to discard unsaved text', async () => {
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await renderSheet({ hasUnsavedText: true });

  await pressControl('Close');

  expect(onClose).not.toHaveBeenCalled();
});

it('is replaced by the next sheet without calling onClose', async () => {
  await renderSheet();

  screen.rerender(<Sheet key="next" title="Sort" onClose={onClose} />);
  await advanceTime();

  expect(screen.getByRole('heading')).toHaveTextContent('Sort');
  expect(onClose).not.toHaveBeenCalled();
});
