import { Directions } from '@/components/Signpost/Directions';
import { Masthead } from '@/components/Signpost/Masthead';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/Screen';
import type { HostBridge } from '@/services/host.bridge';
import { useStyles } from '@/styles/signpost.styles';

import { Frame } from './Frame';

function SignpostScreen() {
  return (
    <ScreenBody tabIndex={0} contentContainerStyle={useStyles().centered}>
      <Masthead />
      <Directions />
      <Notice message="Deleting this app deletes your quotes. To just put its icon away, touch and hold it, then choose Remove App › Remove from Home Screen." />
    </ScreenBody>
  );
}

/** The whole of the iOS container app, which nobody needs to open. */
export function Signpost({ host }: { host: HostBridge }) {
  return (
    <Frame host={host}>
      <SignpostScreen />
    </Frame>
  );
}
