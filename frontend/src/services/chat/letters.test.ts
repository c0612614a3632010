import { expect, it, vi } from 'vitest';
import { callApi } from '../api/apiClient';
import { scheduleLetter } from './letters';

vi.mock('../api/apiClient');

it('saves text that was edited after a request whose response was lost', async () => {
  const deliverAt = '2027-03-28T07:00:00.000Z';
  const firstAttempt = { id: 'letter', recipientId: 'recipient', body: 'First', deliverAt };
  vi.mocked(callApi).mockResolvedValueOnce(firstAttempt);

  await scheduleLetter({ ...firstAttempt, body: 'Edited' });

  expect(callApi).toHaveBeenLastCalledWith({
    method: 'put',
    url: '/letters/letter',
    data: { body: 'Edited', deliverAt },
  });
});
