import { getButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

test.use({ organisationOptions: { seed: true }, viewport: { width: 360, height: 480 } });

test('a new filter shows its results from the first row', async ({ app, page }) => {
  const firstSealedName = page.getByText('Ayşe Yıldırım');
  await app.open('/verifications');
  await firstSealedName.hover();
  await page.mouse.wheel(0, 1000);
  await expect(firstSealedName).not.toBeInViewport();

  await page.getByRole('radio', { name: 'Sealed' }).click();

  await expect(firstSealedName).toBeInViewport();
});

test('pressing the active tab scrolls to the top', async ({ app, page, organisation }) => {
  await app.open('/menu');
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Menu' }).click();

  await expect(page.getByText(organisation.manager.name)).toBeInViewport();
});
