import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Signpost } from '@/app/Signpost';
import { createContainerHost } from '@/device/container.host';
import { relaySettingsRequests } from '@/device/settings.relay';

const host = createContainerHost();

registerRootComponent(() => createElement(Signpost, { host }));
void relaySettingsRequests();
