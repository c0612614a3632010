import { describe, expect, it } from 'vitest';
import type { Status } from './statuses';
import { createStatusRings } from './statusRings';

const NOW = new Date('2027-01-08T12:00:00Z');

function createStatus(handle: string, overrides: Partial<Status> = {}): Status {
  return {
    id: handle,
    author: { id: handle, handle, displayName: handle, avatarUrl: null },
    kind: 'text',
    text: 'Evening walk',
    attribution: '',
    background: 'dusk',
    photo: null,
    highlighted: false,
    highlightTitle: '',
    isViewed: false,
    viewCount: null,
    createdAt: '2027-01-08T10:00:00Z',
    expiresAt: '2027-01-09T10:00:00Z',
    ...overrides,
  };
}

describe('createStatusRings', () => {
  it('omits a status at the instant of its expiry, even a Highlight', () => {
    const status = createStatus('kavya', { expiresAt: NOW.toISOString(), highlighted: true });

    expect(createStatusRings([status], NOW)).toEqual([]);
  });

  it('orders the statuses of one author oldest first', () => {
    const newerStatus = createStatus('kavya', { id: 'newer', createdAt: '2027-01-08T11:00:00Z' });

    const [ring] = createStatusRings([newerStatus, createStatus('kavya', { id: 'older' })], NOW);

    expect(ring?.statuses.map((status) => status.id)).toEqual(['older', 'newer']);
  });

  it('orders an unviewed ring before a more recent viewed ring', () => {
    const viewedStatus = createStatus('zoya', { isViewed: true, createdAt: '2027-01-08T11:00:00Z' });

    const rings = createStatusRings([viewedStatus, createStatus('kavya')], NOW);

    expect(rings.map((ring) => ring.author.handle)).toEqual(['kavya', 'zoya']);
  });
});
