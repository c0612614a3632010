import { handleSchema } from '@saanjh/contracts/account/users';
import { useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { isHandleAvailable } from '../../services/session/account';

/** Undefined until the server has answered for exactly this `handle`. */
export function useHandleAvailability(handle: string, savedHandle: string): boolean | undefined {
  const debouncedHandle = useDebouncedValue(handle);
  const { data: isAvailable } = useQuery({
    queryKey: ['handleAvailability', debouncedHandle],
    queryFn: ({ signal }) => isHandleAvailable(debouncedHandle, signal),
    enabled: debouncedHandle !== savedHandle && handleSchema.safeParse(debouncedHandle).success,
  });
  return handle === debouncedHandle ? isAvailable : undefined;
}
