import { randomUUID } from 'node:crypto';
import { getMessageInput } from '../support/chatActions';
import { expect, test } from '../support/fixtures';

test('an applicant joins a group once an admin approves the request', async ({ backend, openPhone }) => {
  const [admin, applicant] = await Promise.all([backend.createUser(), backend.createUser()]);
  const communityId = randomUUID();
  await admin.post('/communities', { id: communityId, name: 'Lake Walkers' });
  const [adminPhone, phone] = [await openPhone(admin), await openPhone(applicant)];
  await adminPhone.navigateTo('Community', { communityId });
  await adminPhone.getButton('New group').click();
  await adminPhone.page.getByLabel('Group name').fill('Weekend walks');
  await adminPhone.getButton('Save').click();

  await phone.openTab('Chats');
  await phone.page.getByRole('tab', { name: 'Communities' }).click();
  await phone.getButton(/Lake Walkers/).click();
  await phone.getButton('Request to join').click();
  await expect(phone.getButton('Withdraw request')).toBeVisible();

  await adminPhone.getButton(/Join requests/).click();
  await adminPhone.getButton('Approve').click();

  await phone.getButton('Join').click();
  await expect(getMessageInput(phone)).toBeVisible();
});
