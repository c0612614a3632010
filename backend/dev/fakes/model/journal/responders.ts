import type { Responder } from '../responder';

export const JOURNAL_RESPONDERS: Responder[] = [];
