import { render, renderAsync, screen } from '@testing-library/react-native';

import { SortSwitch } from '@/components/Hall/SortSwitch';
import { Notice } from '@/components/ui/Notice';

// Styles that look right in a browser but that Yoga lays out differently; see docs/phone.md.

it('lets no sort option grow, which would push the speaker chips out of reach', () => {
  render(<SortSwitch label="Sort" value="top" onChange={() => {}} />);
  for (const option of screen.getAllByRole('radio')) {
    expect(option).not.toHaveStyle({ flexGrow: 1 });
  }
});

it("lets a notice's message grow but not shrink, so that its action can wrap", async () => {
  await renderAsync(<Notice message="Couldn't read your draft." />);
  const message = screen.root.findByProps({ role: 'status' }).children[0];
  expect(message).toHaveStyle({ flexGrow: 1 });
  expect(message).not.toHaveStyle({ flexShrink: 1 });
});
