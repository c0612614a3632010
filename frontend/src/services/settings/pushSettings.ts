import { pushSettingsSchema, type PushKind, type PushSettings } from '@saanjh/contracts/push';
import { queryOptions, useMutation } from '@tanstack/react-query';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';

export const PUSH_SETTINGS_QUERY = queryOptions({
  queryKey: ['pushSettings'],
  queryFn: ({ signal }) => callApi({ url: '/push/settings', signal }, pushSettingsSchema),
  meta: { isPersisted: true },
});

async function savePushSettings(settings: PushSettings): Promise<void> {
  await callApi({ method: 'put', url: '/push/settings', data: settings });
  await queryClient.cancelQueries(PUSH_SETTINGS_QUERY);
  queryClient.setQueryData(PUSH_SETTINGS_QUERY.queryKey, settings);
}

interface PushSettingsEditor extends PushSettings {
  setKindEnabled(kind: PushKind, isEnabled: boolean): void;
}

/** Shows a change while it is being saved, and `savedSettings` again if that fails. */
export function usePushSettingsEditor(savedSettings: PushSettings): PushSettingsEditor {
  // Mutations that share a scope run in order, so the last tap wins.
  const saveMutation = useMutation({ mutationFn: savePushSettings, scope: { id: 'pushSettings' } });
  const { disabledKinds } = saveMutation.isPending ? saveMutation.variables : savedSettings;
  return {
    disabledKinds,
    setKindEnabled(kind, isEnabled) {
      const otherKinds = disabledKinds.filter((disabledKind) => disabledKind !== kind);
      saveMutation.mutate({ disabledKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
    },
  };
}
