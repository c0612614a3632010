import actions from './en/actions.json';
import auth from './en/auth.json';
import chat from './en/chat.json';
import common from './en/common.json';
import dates from './en/dates.json';
import journal from './en/journal.json';
import lock from './en/lock.json';
import media from './en/media.json';
import posts from './en/posts.json';
import settings from './en/settings.json';
import social from './en/social.json';
import studio from './en/studio.json';
import vibe from './en/vibe.json';
import chatErrors from './en/errors/chat.json';
import commonErrors from './en/errors/common.json';
import journalErrors from './en/errors/journal.json';
import postsErrors from './en/errors/posts.json';
import settingsErrors from './en/errors/settings.json';
import socialErrors from './en/errors/social.json';
import studioErrors from './en/errors/studio.json';
import vibeErrors from './en/errors/vibe.json';

const errors = {
  ...commonErrors,
  ...chatErrors,
  ...journalErrors,
  ...postsErrors,
  ...settingsErrors,
  ...socialErrors,
  ...studioErrors,
  ...vibeErrors,
};

export default {
  common,
  dates,
  errors,
  auth,
  journal,
  vibe,
  actions,
  studio,
  posts,
  social,
  media,
  chat,
  settings,
  lock,
};
