import { enterAccessValues, startChipRead } from '../support/chip';
import { test } from '../support/screenshotFixtures';
import { Wizard } from '../support/Wizard';

test.use({ organisationOptions: { seed: false, branch_count: 1 } });

test('chip read', async ({ app, page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await app.setDevSetting('chip', 'no card');
  await app.open('/verifications/new');
  await wizard.getButton('chip.start.action').click();
  await saveScreenshot('chip-access');
  await wizard.getField('identity.fields.doc_no').fill('83742456908');
  await wizard.getButton('chip.access.submit').click();
  await saveScreenshot('chip-access-errors');
  await enterAccessValues(wizard);
  await saveScreenshot('chip-reading-1-waiting');
  await page.getByText(t('chip.prompts.locateAntenna.title')).waitFor();
  await saveScreenshot('chip-reading-2-hint');
  await app.setDevSetting('chip', 'slow');
  await page
    .getByLabel(`${t('chip.phases.portrait')}: `)
    .getByText(/[4-9]\d/)
    .waitFor();
  await saveScreenshot('chip-reading-3-portrait');
  await app.setDevSetting('chip', 'no card');
  await saveScreenshot('chip-reading-4-moved');
});

test('chip failures', async ({ app, page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await page.clock.install();
  await app.setDevSetting('chip', 'NFC off');
  await app.open('/verifications/new');
  await startChipRead(wizard);
  await saveScreenshot('chip-failure-nfc-off');
  for (const [scenario, failure] of [
    ['bank card', 'not_an_id_card'],
    ['no card', 'timeout'],
    ['expired', 'access_denied'],
  ] as const) {
    await app.setDevSetting('chip', scenario);
    await wizard.getButton('chip.actions.retry').click();
    if (failure === 'timeout') await page.clock.fastForward(30_000);
    await page.getByText(t(`chip.failures.${failure}.title`)).waitFor();
    await saveScreenshot(`chip-failure-${failure}`);
  }
});

for (const [scenario, cardName] of [
  ['expired', 'expired'],
  ['no portrait', 'child'],
] as const) {
  test(`${scenario} chip`, async ({ app, page, t, saveScreenshot }) => {
    await app.setDevSetting('chip', scenario);
    await app.open('/verifications/new');
    if (cardName === 'child') await app.goOffline();
    await startChipRead(new Wizard(page, t), cardName);
    await page.getByText(t('chip.summary.title')).waitFor();
    await saveScreenshot(`chip-result-${cardName}`);
  });
}

for (const scenario of ['genuine', 'cloned']) {
  test(`${scenario} chip and its record`, async ({ app, api, page, t, saveScreenshot }) => {
    const wizard = new Wizard(page, t);
    await app.setDevSetting('chip', scenario);
    await app.open('/verifications/new');
    await startChipRead(wizard);
    await page.getByText(t('chip.summary.title')).waitFor();
    await saveScreenshot(`chip-result-${scenario}`);
    if (scenario === 'cloned') await wizard.getButton('chip.continueAfterFailure.action').click();
    await wizard.getButton(scenario === 'cloned' ? 'common.continue' : 'common.next').click();
    const creation = page.waitForResponse(
      (response) => response.url().endsWith('/verifications') && response.status() === 201
    );
    await wizard.completeRemainingSteps();
    const { id } = (await (await creation).json()) as { id: string };
    await api.post('/verifications/{id}/seal', { path: { id }, body: { expected_version: 1 } });

    await app.open(`/verifications/${id}`);
    await saveScreenshot(`chip-record-${scenario}`);
    await app.open('/verifications');
    const status = t('verifications.statuses.sealed');
    await page.getByLabel(t('verifications.lockLabel', { name: 'Pınar Altıntaş', status })).click();
    await saveScreenshot(`chip-record-${scenario}-lock`);
  });
}
