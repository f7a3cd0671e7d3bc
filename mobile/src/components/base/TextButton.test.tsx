import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { ServicesContext } from '../../context/ServicesContext';
import { TextButton } from './TextButton';

it('pads its label by as much as its margin removes, so that wrapped lines overlap nothing', () => {
  render(
    <ServicesContext value={createFakeServices()}>
      <TextButton label="Restore purchase" onPress={jest.fn()} />
    </ServicesContext>,
  );

  const { marginVertical, paddingVertical } = StyleSheet.flatten(screen.getByRole('button').props.style);

  expect(paddingVertical).toBe(-marginVertical);
});
