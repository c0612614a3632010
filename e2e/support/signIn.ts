import type { Phone } from './phone';

/** Signs in through the sign-in screen and the development issuer's page. */
export async function signInAs(phone: Phone, login: string): Promise<void> {
  await phone.getButton('Continue with Test ID').click();
  const providerPage = phone.page.frameLocator('[title="Sign-in provider"]');
  await providerPage.getByLabel('Any other login').fill(login);
  await providerPage.getByRole('button', { name: 'Sign in' }).click();
}
