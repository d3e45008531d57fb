import { expect } from '@playwright/test';
import { createSignedInUser, receiveCode } from '@portal/test-support/users';
import { clickButton, test } from './support/console-fixtures.ts';

test.use({ javaScriptEnabled: false, viewport: { width: 360, height: 640 } });

test('the page deletes an account in Turkish, without JavaScript', async ({ page, server }) => {
  const { phone, email } = await createSignedInUser(server);
  await page.goto('/delete-account');
  await page.getByRole('link', { name: 'Türkçe' }).click();

  await page.getByLabel('Telefon numarası').fill(phone);
  const { verificationCode } = await receiveCode(server, email, () =>
    clickButton(page, 'Kodu e-postayla gönder'),
  );
  await page.getByLabel('Kod').fill(verificationCode);
  await clickButton(page, 'Hesabımı sil');

  await expect(page.getByRole('heading')).toHaveText('Hesabınız silindi');
});
