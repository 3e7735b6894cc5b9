import { Notice } from '@/components/ui/Notice';
import { Pinned } from '@/components/ui/Screen';
import { StorageFault } from '@/components/ui/StorageFault';
import { useAppSelector } from '@/store/store.hooks';
import { studioDraftSlice } from '@/store/studioDraft.slice';

/** Why the template was not saved, or else what is wrong with its draft, if anything is. */
export function StudioNotice({ failure }: { failure: string | undefined }) {
  const fault = useAppSelector(({ faults }) => faults[studioDraftSlice.name]);
  if (!failure && !fault) return null;
  return (
    <Pinned>
      {failure ? (
        <Notice tone="failure" message={failure} />
      ) : (
        <StorageFault sliceName={studioDraftSlice.name} subject="your unsaved template" />
      )}
    </Pinned>
  );
}
