import { test } from '../support/screenshotFixtures';
import { Wizard } from '../support/Wizard';

test.use({ organisationOptions: { branch_count: 3 } });

test('password sign-in', async ({ page, organisation, t, saveScreenshot }) => {
  await page.goto('/');
  await page.getByLabel(t('auth.phoneLabel')).fill(organisation.staff.phone);
  await page.getByRole('radio', { name: t('auth.methods.password') }).click();
  await saveScreenshot('profile-password-sign-in');

  await page.getByRole('textbox', { name: t('auth.methods.password') }).fill('altın terazi');
  await page.getByRole('button', { name: t('auth.signIn') }).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await saveScreenshot('profile-password-wrong');
});

test('password', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/password');
  await page.getByLabel(t('profile.password.new')).fill('altın terazi');
  await saveScreenshot('profile-password');

  // The server asks for the current password only 15 minutes after a sign-in.
  await page.route('**/me/password', (route) =>
    route.fulfill({ json: { has_password: true, needs_current_password: true } })
  );
  await page.reload();
  await page.getByLabel(t('profile.password.current')).waitFor();
  await saveScreenshot('profile-password-change');
});

test('About', async ({ app, saveScreenshot }) => {
  await app.open('/about');
  await saveScreenshot('profile-about');
});

test('app lock', async ({ app, page, t, saveScreenshot }) => {
  await app.open('/app-lock');
  await app.setDevSetting('biometrics', 'no_screen_lock');
  await page.getByRole('switch').click();
  await saveScreenshot('profile-app-lock-unavailable');

  await app.setDevSetting('biometrics', 'accepted');
  await page.getByRole('switch').click();
  await saveScreenshot('profile-app-lock');

  const wizard = new Wizard(page, t);
  await page.goto('/verifications/new');
  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone();
  await wizard.signForm();
  await saveScreenshot('profile-locked-after-signing');

  await app.setDevSetting('biometrics', 'rejected');
  await page.reload();
  await page.getByRole('heading', { name: t('appLock.resume.title') }).waitFor();
  await saveScreenshot('profile-locked');
});
