export const POST_ERROR_CODES = ['post_unavailable', 'poll_closed', 'already_voted', 'feed_expired'] as const;
