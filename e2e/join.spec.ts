import { writeFileSync } from 'node:fs';
import { findChromium, QUIET_BROWSER } from '../scripts/chromium.js';
import { button, expect, test } from './support/world';

const codeField = (page) => page.getByLabel('Family code');
const expectHome = (page) => expect(page.getByTestId('dog-switcher')).toContainText('Biscuit', { timeout: 30_000 });

async function openJoin(world, options = {}) {
  const page = await world.phone(options);
  await page.getByLabel('Your name').fill('Lee');
  await button(page, 'Join family').click();
  await expect(codeField(page)).toBeFocused();
  return page;
}

test('a wrong code says so, and the right one can be pasted over it in any form', async ({ world }) => {
  const { code } = await world.seedFamily();
  const page = await openJoin(world);
  await page.keyboard.type('zz');
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('A family code has 6 characters');
  await codeField(page).fill('oooooo');
  await expect(page.getByRole('alert')).toHaveText('Code not found');
  await page.keyboard.insertText(` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  await expectHome(page);
});

test('typing after "Code not found" starts a new code, and a doubtful message is asked about', async ({ world }) => {
  const { code } = await world.seedFamily();
  const page = await openJoin(world);
  await page.keyboard.insertText('yxezsy, thanks');
  await expect(page.getByRole('alert')).toHaveText('Which word is the code?');
  await button(page, 'YXEZSY').click();
  await expect(page.getByRole('alert')).toHaveText('Code not found');
  await codeField(page).pressSequentially(code);
  await expectHome(page);
});

test('offline, Join says to connect and keeps the code', async ({ world }) => {
  const { code } = await world.seedFamily();
  const page = await openJoin(world);
  await page.context().setOffline(true);
  await codeField(page).fill(code);
  await expect(page.getByRole('alert')).toHaveText('Connect to join');
  await page.context().setOffline(false);
  await button(page, 'Join').click();
  await expectHome(page);
});

test('an invite link fills in the code and asks for the name', async ({ world }) => {
  const { code } = await world.seedFamily();
  const page = await world.phone({ path: `/join?code=${code.toLowerCase()}` });
  await expect(codeField(page)).toHaveValue(code);
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toHaveText('Enter your name');
  await page.getByLabel('Your name').fill('Lee');
  await button(page, 'Join').click();
  await expectHome(page);

  await page.goto(`/join?code=${code}`);
  await expect(page.getByText('You are already in a family')).toBeVisible();
});

test('without a camera, scanning leads back to typing', async ({ world }) => {
  const { code } = await world.seedFamily();
  const page = await openJoin(world);
  await button(page, 'Scan QR code').click();
  await expect(page.getByText('The camera is not allowed or not available')).toBeVisible();
  await codeField(page).fill(code);
  await expectHome(page);
});

/** One grey frame of video that shows a screenshot, in the format that Chromium's fake camera plays. */
async function filmOf(page, png) {
  const [width, height] = [640, 480];
  const luma = await page.evaluate(
    async ([bytes, width, height]) => {
      const canvas = new OffscreenCanvas(width, height).getContext('2d');
      canvas.fillStyle = 'white';
      canvas.fillRect(0, 0, width, height);
      canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 128, 48, 384, 384);
      return [...canvas.getImageData(0, 0, width, height).data.filter((_, index) => index % 4 === 0)];
    },
    [[...png], width, height],
  );
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), Buffer.from(luma), Buffer.alloc((width * height) / 2, 128)]);
}

test("scanning another phone's QR image joins its family, with no outside request", async ({
  world,
  playwright,
}, info) => {
  const { tokens } = await world.seedFamily();
  const sam = await world.phone({ token: tokens[0], colorScheme: 'dark' });
  await expectHome(sam);
  await sam.goto('/family-code');
  const film = info.outputPath('code.y4m');
  writeFileSync(film, await filmOf(sam, await sam.getByRole('img', { name: 'QR code' }).screenshot()));

  world.browser = await playwright.chromium.launch({
    executablePath: findChromium(),
    args: [...QUIET_BROWSER, '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
  });
  try {
    const lee = await openJoin(world, { permissions: ['camera'] });
    await button(lee, 'Scan QR code').click();
    await expectHome(lee);
    await expect(sam.getByTestId('member-row')).toHaveText([/Sam/, /Lee/]);
  } finally {
    await world.browser.close();
  }
});

test('a link is kept while a token with no log gets its family back', async ({ world }) => {
  const { tokens } = await world.seedFamily();
  const page = await world.phone({ token: tokens[0], path: '/settings' });
  await expect(button(page, 'Leave family')).toBeVisible();
});

test('someone with no family can leave an invite link, or one that leads nowhere', async ({ world }) => {
  const page = await world.phone({ path: '/join?code=K7M2QX' });
  await button(page, 'Back').click();
  await expect(button(page, 'Create family')).toBeVisible();
  await page.goto('/nowhere');
  await button(page, 'Go to Home').click();
  await expect(button(page, 'Create family')).toBeVisible();
});
