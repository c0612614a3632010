import { avatarUpdateSchema } from '@saanjh/contracts/social/profiles';
import type { Router } from 'express';
import type { Context } from '../../context';
import { getAccount } from '../account/account.service';
import { setAvatar } from './avatar.service';

export function registerAvatarRoutes(router: Router, context: Context): void {
  router.put('/me/avatar', async (request, response) => {
    await setAvatar(context, request.userId, avatarUpdateSchema.parse(request.body).mediaKey);
    response.json(await getAccount(context, request.userId));
  });
}
