import { EVERY_MINUTE } from '../jobs/jobWorker';
import { registerCommunityRoutes } from '../services/communities/community.routes';
import { transferCommunities } from '../services/communities/communityDeletion.service';
import { removeAccountFromConversations } from '../services/conversations/accountRemoval.service';
import { registerConversationRoutes } from '../services/conversations/conversation.routes';
import { publishTyping } from '../services/conversations/membership.service';
import { registerLetterRoutes } from '../services/letters/letter.routes';
import { deliverDueLetters } from '../services/letters/letterDelivery.service';
import { registerMessageRoutes } from '../services/messages/message.routes';
import { messageReportTarget } from '../services/messages/messageReportTarget';
import { markDelivered } from '../services/messages/receipt.service';
import { deleteFinishedPhotos } from '../services/messages/viewOnce.service';
import type { FeatureModule } from './featureModule';

export const chatModule: FeatureModule = {
  routeGroups: [
    registerMessageRoutes,
    registerConversationRoutes,
    registerLetterRoutes,
    registerCommunityRoutes,
  ],
  scheduledJobs: [
    { name: 'deliver_due_letters', cronSchedule: EVERY_MINUTE, run: deliverDueLetters },
    { name: 'delete_view_once_photos', cronSchedule: EVERY_MINUTE, run: deleteFinishedPhotos },
  ],
  reportTargets: [messageReportTarget],
  async handleClientEvent(context, userId, event) {
    if (event.type === 'typing') {
      await publishTyping(context, { conversationId: event.conversationId, userId });
    } else if (event.type === 'message.delivered') {
      await markDelivered(context, { conversationId: event.conversationId, userId }, event.sequenceNumber);
    }
  },
  async prepareAccountDeletion(context, userId) {
    await transferCommunities(context, userId);
    await removeAccountFromConversations(context, userId);
  },
};
