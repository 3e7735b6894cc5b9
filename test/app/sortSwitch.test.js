import { render, screen } from '@testing-library/react-native';

import { SortSwitch } from '@/components/Hall/SortSwitch';

it('has no growing option, which on a phone would push the speaker chips out of reach', () => {
  render(<SortSwitch label="Sort" value="top" onChange={() => {}} />);
  for (const option of screen.getAllByRole('radio'))
    expect(option).not.toHaveStyle({ flexGrow: 1 });
});
