import { NavigationContainer } from '@react-navigation/native';
import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { pressControl } from '../../../test/interactions';
import { advanceTime, services } from '../../../test/testApp';
import { ServicesContext } from '../../context/ServicesContext';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

const onClose = jest.fn();

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <NavigationContainer>
          <SheetProvider>
            <Text>Screen content</Text>
            {children}
          </SheetProvider>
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

it('hides the screen behind it from screen readers', async () => {
  await renderSheet();

  expect(isHiddenFromAccessibility(screen.getByText('Screen content', { includeHiddenElements: true }))).toBe(true);
});

it('gives the screen back to screen readers when it closes', async () => {
  await renderSheet();

  screen.rerender(<></>);
  await advanceTime();

  expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
