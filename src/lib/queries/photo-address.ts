/** Where a stored photo can be loaded from. */
import { useQuery } from '@tanstack/react-query';

import { photoStore } from '../device/photo-store';

/** Undefined while it is looked up, and null when the file is not on this device. */
export function usePhotoAddress(name: string | null): string | null | undefined {
  const { data, isError } = useQuery({
    queryKey: ['photo', name],
    queryFn: () => (name === null ? null : photoStore.locate(name)),
    enabled: name !== null,
  });
  return name === null || isError ? null : data;
}
