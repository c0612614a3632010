import { avatarUpdateSchema } from '@saanjh/contracts/social/profiles';
import { Router } from 'express';
import type { Context } from '../../context';
import { getAccount } from '../account/account.service';
import { setAvatar } from './avatar.service';

export function createAvatarRouter(context: Context): Router {
  const router = Router();

  router.put('/me/avatar', async (request, response) => {
    await setAvatar(context, request.userId, avatarUpdateSchema.parse(request.body).mediaKey);
    response.json(await getAccount(context, request.userId));
  });

  return router;
}
