import { useEffect, useState } from 'react';

import { ServicesContext, StorageContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services';
import { createStorage } from '@/storage';

import { Conversation } from './Conversation';
import { Frame } from './Frame';

export function App({ services }: { services: Services }) {
  const [storage] = useState(() => createStorage(services));
  useEffect(() => void storage.cardFiles.clearOld(), [storage]);
  return (
    <Frame host={services.host}>
      <ServicesContext value={services}>
        <StorageContext value={storage}>
          <Conversation />
        </StorageContext>
      </ServicesContext>
    </Frame>
  );
}
