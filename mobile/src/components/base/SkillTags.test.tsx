import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SkillTags } from './SkillTags';

it.each([
  [390, 1, '+2'],
  [320, 1, '+3'],
  [320, 1.5, '+4'],
])('a single line at width %i and font scale %p ends with "%s"', (width, fontScale, expectedLabel) => {
  Dimensions.set({ window: { width, height: 640, scale: 2, fontScale } });

  render(<SkillTags otherSkills={['AWS', 'Docker', 'Kubernetes', 'Jenkins', 'Terraform', 'Linux']} isSingleLine />);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});
