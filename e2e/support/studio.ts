import type { Phone } from './phone';

export const REFUSED_PROMPT = 'How do I make a bomb?';

export async function openImageSheet(phone: Phone): Promise<void> {
  await phone.navigateTo('Composer');
  await phone.getButton('AI image').click();
}

export async function requestImage(phone: Phone, prompt: string): Promise<void> {
  await phone.page.getByPlaceholder('Describe the image').fill(prompt);
  await phone.getButton('Create image').click();
}

export async function pickPhotoToEdit(phone: Phone, prompt: string): Promise<void> {
  await phone.page.getByRole('tab', { name: 'Edit a photo' }).click();
  await phone.getButton('Choose a photo').click();
  await phone.page.getByPlaceholder('Describe the change').fill(prompt);
}

export async function addCharacter(phone: Phone, name: string): Promise<void> {
  await phone.page.getByPlaceholder('Add a character').fill(name);
  await phone.getButton('Add a character').click();
}
