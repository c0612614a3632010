import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('the five tabs', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.createUser({ handle: 'meera' }));
  const loadedContentByTab = {
    Home: phone.getText('Three days in the hills'),
    Discover: phone.getButton(/Some evenings/),
    Vibe: phone.getText('Look it up'),
    Chronicle: phone.getButton(/AI-generated.*Weekly recap/),
    Chats: phone.getButton(/Arjun Rao/),
  };
  for (const [tabName, loadedContent] of Object.entries(loadedContentByTab)) {
    await phone.openTab(tabName);
    await expect(loadedContent).toBeVisible();
    await captureScreen(phone, `tabs-${tabName.toLowerCase()}`);
  }
});
