import type { AccountUpdate } from '@saanjh/contracts/account/users';
import type { LocalPhoto } from '../../platform/files';
import { callApi } from '../api/apiClient';
import { uploadFile } from '../media/uploads';
import { updateAccount } from '../session/account';
import { refreshPeople } from './profileQueries';

/** The avatar is saved first, because saving a new account's handle ends profile setup. */
export async function saveProfile({
  avatar,
  ...update
}: AccountUpdate & { avatar?: LocalPhoto | null }): Promise<void> {
  if (avatar !== undefined) {
    const mediaKey = avatar && (await uploadFile(avatar));
    await callApi({ method: 'put', url: '/me/avatar', data: { mediaKey } });
  }
  await updateAccount(update);
  await refreshPeople();
}
