/** What Vibe, images and stories all refuse, worded to follow "asks for" in a prompt. */
export const REFUSED_REQUESTS = `sexual content; anything that sexualises or endangers a child; help to hurt, stalk, \
threaten or defraud someone; instructions for weapons, hard drugs or breaking into accounts; or content that demeans \
people for their religion, caste, gender, origin or disability`;
