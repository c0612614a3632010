import type { Responder } from '../responder';

export const VIBE_RESPONDERS: Responder[] = [];
