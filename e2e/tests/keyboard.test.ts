import { createTestPost } from '../../backend/dev/testing/testPosts';
import type { TestUser } from '../../backend/dev/testing/testUser';
import { expect, test } from '../support/fixtures';
import { createJournalUser, openCheckIn } from '../support/journal';
import type { Phone } from '../support/phone';

// The chat room and the post composer have this test in their own files.
const COMPOSER_OPENERS: Record<string, (phone: Phone, user: TestUser) => Promise<void>> = {
  'the check-in': openCheckIn,
  Vibe: (phone) => phone.openTab('Vibe'),
  'a comment': async (phone, user) =>
    phone.navigateTo('PostDetail', { postId: (await createTestPost(user)).id }),
};

for (const [name, openComposer] of Object.entries(COMPOSER_OPENERS)) {
  test(`five lines and Send fit above the keyboard at 360×640 in ${name}`, async ({ backend, openPhone }) => {
    const user = await createJournalUser(backend);
    const phone = await openPhone(user, { viewport: { width: 360, height: 640 } });
    await openComposer(phone, user);
    const input = phone.page.getByRole('textbox');

    await phone.page.setViewportSize({ width: 360, height: 360 });
    await input.fill('1\n2\n3\n4\n5');

    await expect(input).toBeInViewport({ ratio: 1 });
    await expect(phone.getButton('Send')).toBeInViewport({ ratio: 1 });
  });
}
