import type { Responder } from '../responder';

export const STUDIO_RESPONDERS: Responder[] = [];
